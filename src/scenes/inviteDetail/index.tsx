import {ConfirmSheet} from '@/components/ConfirmSheet';
import {MatchupCard} from '@/components/MatchupCard';
import {QueryBoundary} from '@/components/QueryBoundary';
import {QueryFallback} from '@/components/QueryBoundary/QueryFallback';
import {
  isRefused,
  type QueryStatus,
} from '@/components/QueryBoundary/queryStatus';
import {Screen} from '@/components/Screen';
import {CardSkeleton, ListSkeleton} from '@/components/Skeleton';
import {type InviteDetail, useGetInviteQuery} from '@/data/api';
import {translateMessage} from '@/i18n';
import type {SceneProps} from '@/navigation/types';

import {InviteActions} from './InviteActions';
import {InviteCard} from './InviteCard';
import {ProposalSection} from './ProposalSection';
import {useInviteDetailViewModel} from './useInviteDetailViewModel';

interface LoadedInviteProps extends SceneProps<'InviteDetail'> {
  invite: InviteDetail;
  query: QueryStatus;
}

function LoadedInvite({invite, query, navigation}: LoadedInviteProps) {
  const viewModel = useInviteDetailViewModel(invite, navigation);
  const {stakes, confirmation, opponent} = viewModel;
  return (
    <Screen
      title={translateMessage(
        invite.leagueSeasonId === null
          ? 'invites.title'
          : 'invites.challengeTitle',
      )}
      footer={<InviteActions viewModel={viewModel} />}
      onRefresh={query.refetch}>
      <QueryBoundary query={query} skeleton={null}>
        <InviteCard viewModel={viewModel} />
        <ProposalSection viewModel={viewModel} />
        {stakes && <MatchupCard {...stakes} />}
      </QueryBoundary>
      {confirmation && (
        <ConfirmSheet
          isVisible
          title={translateMessage(`invites.confirm.${confirmation}.title`)}
          message={translateMessage(`invites.confirm.${confirmation}.message`, {
            name: opponent.displayName,
          })}
          confirmLabel={translateMessage(
            `invites.confirm.${confirmation}.label`,
          )}
          cancelLabel={translateMessage('invites.confirm.keep')}
          isLoading={viewModel.isClosing}
          onConfirm={viewModel.closeInvite}
          onClose={viewModel.closeConfirmation}
        />
      )}
    </Screen>
  );
}

export function InviteDetailScene(props: SceneProps<'InviteDetail'>) {
  const query = useGetInviteQuery({inviteId: props.route.params.inviteId});
  const invite = query.currentData;
  if (invite && !isRefused(query)) {
    return (
      <LoadedInvite {...props} key={invite.id} invite={invite} query={query} />
    );
  }
  const skeleton = (
    <>
      <CardSkeleton height={220} />
      <ListSkeleton rowCount={2} />
    </>
  );
  return (
    <Screen title={translateMessage('invites.title')}>
      <QueryFallback query={query} skeleton={skeleton} />
    </Screen>
  );
}
