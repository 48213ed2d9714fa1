import {useState} from 'react';

import {useRequestDeletionMutation} from '@/data/api';
import {useSignOut} from '@/data/session/hooks';
import {useSubmit} from '@/data/useSubmit';
import {formatLongDate, translateMessage} from '@/i18n';
import {showInfoToast} from '@/services/toasts';

export function useAccountActions() {
  const {signOut, isSigningOut, unsentMatchCount} = useSignOut();
  const [visibleSheet, setVisibleSheet] = useState<'signOut' | 'deletion'>();
  const deletion = useSubmit(useRequestDeletionMutation(), {
    async onSuccess({purgeAt}) {
      await signOut();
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
    signOut,
    isSigningOut,
    requestDeletion: () => deletion.submit(),
    isDeleting: deletion.isSubmitting,
  };
}
