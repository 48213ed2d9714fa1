import {getLanguage} from '@/i18n';
import {useServices} from '@/services';

import {openWebPage} from './openWebPage';

/** Opens the server's pages in the browser, in the app's language. */
export function useLegalPages() {
  const {apiBaseUrl} = useServices();

  function openPage(path: string): void {
    openWebPage(`${apiBaseUrl}${path}?lang=${getLanguage()}`);
  }

  return {
    openTerms: () => openPage('/terms'),
    openPrivacyPolicy: () => openPage('/privacy'),
    openDeletionPage: () => openPage('/account-deletion'),
  };
}
