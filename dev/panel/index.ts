import {createElement} from '../createElement';
import {getDeviceState, subscribeToDeviceState} from '../fakes/deviceState';
import {createDeviceSections} from './deviceSections';
import {createLoginSection} from './loginSection';
import {createMailSection} from './mailSection';

export function mountPanel(apiBaseUrl: string): void {
  const deviceSection = createElement('section');
  const renderDeviceSection = () =>
    deviceSection.replaceChildren(...createDeviceSections(getDeviceState()));
  renderDeviceSection();
  subscribeToDeviceState(renderDeviceSection);

  document
    .getElementById('panel')
    ?.append(
      createMailSection(apiBaseUrl),
      deviceSection,
      createLoginSection(apiBaseUrl),
    );
}
