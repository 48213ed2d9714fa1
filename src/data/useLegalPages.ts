import {Linking} from 'react-native';

import {getLanguage, translateMessage} from '@/i18n';
import {useServices} from '@/services';
import {showErrorToast} from '@/services/toasts';

/** Opens the server's pages in the browser, in the app's language. */
export function useLegalPages() {
  const {apiBaseUrl} = useServices();

  function openPage(path: string): void {
    Linking.openURL(`${apiBaseUrl}${path}?lang=${getLanguage()}`).catch(() =>
      showErrorToast(translateMessage('signIn.profile.pageUnavailable')),
    );
  }

  return {
    openTerms: () => openPage('/terms'),
    openPrivacyPolicy: () => openPage('/privacy'),
  };
}
