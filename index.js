// Defines crypto.getRandomValues, which uuid needs, so it must load first.
import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';

import {App} from '@/App';
import {DateTimePickerHost, createNativeServices} from '@/services/native';

import {name as appName} from './app.json';

// Babel replaces both variables with their values at build time.
const services = createNativeServices({
  apiBaseUrl: process.env.CUELINE_API_URL,
  sentryDsn: process.env.CUELINE_SENTRY_DSN,
});

function PhoneApp() {
  return (
    <>
      <App services={services} />
      <DateTimePickerHost />
    </>
  );
}

AppRegistry.registerComponent(appName, () => PhoneApp);
