import {api, type Invite, type InviteDetail} from '../api';
import {useRealtimeEvent} from '../realtime/hooks';
import {useAppDispatch} from '../store/hooks';

// An accepted invite contains its match, whose result or cancellation must refetch it.
api.enhanceEndpoints({
  endpoints: {getInvite: {providesTags: ['invites', 'matches']}},
});

/** Returns a function that shows a mutation's result without waiting for the refetch. */
export function useInviteUpdate(): (invite: InviteDetail) => void {
  const dispatch = useAppDispatch();
  return invite => {
    dispatch(
      api.util.updateQueryData(
        'getInvite',
        {inviteId: invite.id},
        () => invite,
      ),
    );
  };
}

/** Stores each invite as it arrives, so that its push opens it even without a connection. */
export function useInvitePrefetch(): void {
  const prefetchInvite = api.usePrefetch('getInvite');
  useRealtimeEvent<Invite>('invite:new', invite =>
    prefetchInvite({inviteId: invite.id}),
  );
}
