import {translateMessage} from '@/i18n';
import {useServices} from '@/services';

import {
  api,
  useEnablePublicLinkMutation,
  useRevokePublicLinkMutation,
  type GetPublicLinkApiArg,
} from '../api';
import {openWebPage} from '../openWebPage';
import {useAsyncSubmit, useSubmit} from '../useSubmit';

// Joining or leaving an event changes whether the player may see its link.
const {useGetPublicLinkQuery} = api.enhanceEndpoints({
  endpoints: {
    getPublicLink: {providesTags: ['public_links', 'entries', 'leagues']},
  },
});

/** The state of a `PublicLinkSection`. For a league, `eventId` is the id of any division. */
export function usePublicLink(event: GetPublicLinkApiArg, eventName: string) {
  const {shareSheet} = useServices();
  const {currentData: link} = useGetPublicLinkQuery(event);
  const enabling = useSubmit(useEnablePublicLinkMutation());
  const revocation = useSubmit(useRevokePublicLinkMutation(), {
    successMessage: translateMessage('publicLink.turnedOff'),
  });
  const sharing = useAsyncSubmit((url: string) =>
    shareSheet.share({
      title: eventName,
      message: translateMessage('publicLink.shareMessage', {name: eventName}),
      url,
    }),
  );
  return {
    url: link?.url ?? null,
    canManage: link?.canManage ?? false,
    enableLink: () => enabling.submit(event),
    isEnabling: enabling.isSubmitting,
    revokeLink: () => revocation.submit(event),
    isRevoking: revocation.isSubmitting,
    shareLink: sharing.submit,
    openLink: openWebPage,
  };
}

export type PublicLinkState = ReturnType<typeof usePublicLink>;
