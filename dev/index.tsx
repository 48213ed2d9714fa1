import {AppRegistry, TextInput} from 'react-native';

import {App} from '@/App';

import {name as appName} from '../app.json';
import {createPreviewServices} from './fakes/createPreviewServices';
import {simulateFontScale} from './fakes/fontScale';
import {mountPanel} from './panel';

const {apiBaseUrl = '', panelVisible} = document.body.dataset;
const services = createPreviewServices(apiBaseUrl);

// The bottom sheet calls this method, which react-native-web has only under its former name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

simulateFontScale();

function PreviewApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PreviewApp);
AppRegistry.runApplication(appName, {rootTag: document.getElementById('root')});

if (panelVisible === 'true') {
  mountPanel(apiBaseUrl);
}
