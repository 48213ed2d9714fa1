import {useState} from 'react';

import {useRequestDeletionMutation} from '@/data/api';
import {selectScoreboard} from '@/data/liveScore/liveScoreSlice';
import {useSignOut} from '@/data/session/hooks';
import {eraseLocalSession} from '@/data/session/sessionThunks';
import {useAppDispatch, useAppSelector} from '@/data/store/hooks';
import {useSubmit} from '@/data/useSubmit';
import {formatLongDate, translateMessage} from '@/i18n';
import {showInfoToast} from '@/services/toasts';

export function useAccountActions() {
  const dispatch = useAppDispatch();
  const {signOut, isSigningOut, unsentMatchCount} = useSignOut();
  const [visibleSheet, setVisibleSheet] = useState<'signOut' | 'deletion'>();
  const deletion = useSubmit(useRequestDeletionMutation(), {
    async onSuccess({purgeAt}) {
      await dispatch(eraseLocalSession());
      showInfoToast(
        translateMessage('settings.deletion.done', {
          date: formatLongDate(purgeAt),
        }),
      );
    },
  });
  return {
    visibleSheet,
    openSheet: setVisibleSheet,
    closeSheet: () => setVisibleSheet(undefined),
    unsentMatchCount,
    hasScoreboard: useAppSelector(selectScoreboard) !== null,
    signOut,
    isSigningOut,
    requestDeletion: () => deletion.submit(),
    isDeleting: deletion.isSubmitting,
  };
}
