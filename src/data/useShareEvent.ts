import {translateMessage} from '@/i18n';
import {useServices} from '@/services';
import {buildDeepLink} from '@/utils/deepLinks';

import {useAsyncSubmit} from './useSubmit';

/** Returns a function that opens the system's share sheet with a link to a league or a tournament. */
export function useShareEvent(basePath: 'leagues' | 'tournaments') {
  const {shareSheet} = useServices();
  return useAsyncSubmit(({id, name}: {id: string; name: string}) =>
    shareSheet.share({
      title: name,
      message: translateMessage('common.shareMessage', {name}),
      url: buildDeepLink(`${basePath}/${id}`),
    }),
  ).submit;
}
