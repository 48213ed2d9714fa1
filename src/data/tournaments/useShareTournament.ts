import {translateMessage} from '@/i18n';
import {useServices} from '@/services';
import {buildDeepLink} from '@/utils/deepLinks';

import type {Tournament} from '../api';
import {useAsyncSubmit} from '../useSubmit';

/** Returns a function that opens the system's share sheet with a link to a tournament. */
export function useShareTournament() {
  const {shareSheet} = useServices();
  return useAsyncSubmit(({id, name}: Pick<Tournament, 'id' | 'name'>) =>
    shareSheet.share({
      title: name,
      message: translateMessage('tournamentDetail.shareMessage', {name}),
      url: buildDeepLink(`tournaments/${id}`),
    }),
  ).submit;
}
