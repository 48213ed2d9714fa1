import {NavigationContainer} from '@react-navigation/native';
import {render} from '@testing-library/react-native';

import {AppStatusProvider, type AppStatus} from '@/components/AppStatus';
import {ServicesProvider} from '@/services';

import {createFakeServices} from '../fakes/createFakeServices';

/** Renders `element` inside the providers that components depend on. */
export function renderComponent(
  element: React.ReactElement,
  {status = {} as Partial<AppStatus>, services = createFakeServices()} = {},
) {
  const appStatus = {isOffline: false, isReadOnly: false, ...status};
  return render(element, {
    wrapper: ({children}) => (
      <ServicesProvider services={services}>
        <AppStatusProvider value={appStatus}>
          <NavigationContainer>{children}</NavigationContainer>
        </AppStatusProvider>
      </ServicesProvider>
    ),
  });
}
