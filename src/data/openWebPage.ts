import {Linking} from 'react-native';

import {translateMessage} from '@/i18n';
import {showErrorToast} from '@/services/toasts';

export function openWebPage(url: string): void {
  Linking.openURL(url).catch(() =>
    showErrorToast(translateMessage('signIn.profile.pageUnavailable')),
  );
}
