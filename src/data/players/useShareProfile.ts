import {translateMessage} from '@/i18n';
import {useServices} from '@/services';
import {buildDeepLink} from '@/utils/deepLinks';

import type {PlayerSummary} from '../api';
import {useAsyncSubmit} from '../useSubmit';

/** Returns a function that opens the system's share sheet with a link to a profile. */
export function useShareProfile() {
  const {shareSheet} = useServices();
  return useAsyncSubmit(
    ({id, displayName}: Pick<PlayerSummary, 'id' | 'displayName'>) =>
      shareSheet.share({
        title: displayName,
        message: translateMessage('players.profile.shareMessage', {
          name: displayName,
        }),
        url: buildDeepLink(`players/${id}`),
      }),
  ).submit;
}
