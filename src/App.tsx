import {useEffect, useMemo} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import {AppStatusProvider} from '@/components/AppStatus';
import {ErrorBoundary} from '@/components/ErrorBoundary';
import {ToastHost} from '@/components/ToastHost';
import {useIsOffline} from '@/data/connectivity/useIsOffline';
import {DataProvider} from '@/data/DataProvider';
import {usePreferences} from '@/data/preferences/usePreferences';
import {useSuspension} from '@/data/session/hooks';
import {RootNavigator} from '@/navigation/RootNavigator';
import {ServicesProvider, useServices, type Services} from '@/services';
import {ThemeProvider, useTheme} from '@/theme';

const styles = StyleSheet.create({root: {flex: 1}});

function ThemedStatusBar() {
  const {isDark} = useTheme();
  return <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />;
}

/** Connects the theme and the components' status to the store. */
function AppContent() {
  const {crashReporter, systemSettings} = useServices();
  const {themePreference} = usePreferences();
  const isOffline = useIsOffline();
  const {isSuspended, reason} = useSuspension();
  const status = useMemo(
    () => ({isOffline, isReadOnly: isSuspended, suspensionReason: reason}),
    [isOffline, isSuspended, reason],
  );

  useEffect(() => {
    systemSettings.setColorScheme(themePreference);
  }, [systemSettings, themePreference]);

  return (
    <ThemeProvider preference={themePreference}>
      <ThemedStatusBar />
      <ErrorBoundary onError={error => crashReporter.reportError(error)}>
        <AppStatusProvider value={status}>
          <RootNavigator />
        </AppStatusProvider>
      </ErrorBoundary>
      <ToastHost />
    </ThemeProvider>
  );
}

export function App({services}: {services: Services}) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider services={services}>
          <DataProvider services={services}>
            <AppContent />
          </DataProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
