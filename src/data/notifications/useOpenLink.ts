import {useLinkTo} from '@react-navigation/native';

import {translateMessage} from '@/i18n';
import {showErrorToast} from '@/services/toasts';
import {getDeepLinkPath} from '@/utils/deepLinks';

/** Returns a function that opens the screen of a notification's deep link. */
export function useOpenLink(): (link: string) => void {
  const linkTo = useLinkTo();
  return link => {
    try {
      linkTo(getDeepLinkPath(link));
    } catch {
      // A newer server may link to a screen that this version does not have.
      showErrorToast(translateMessage('inbox.unknownLink'));
    }
  };
}
