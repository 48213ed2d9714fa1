import {Banner} from '@/components/Banner';
import {ListGroup} from '@/components/ListGroup';
import {ListRow} from '@/components/ListRow';
import {formatTime, formatWeekday, translateMessage} from '@/i18n';

import type {InviteSectionProps} from './useInviteDetailViewModel';

function formatProposedTime(time: string): string {
  return `${formatWeekday(time)}, ${formatTime(time)}`;
}

export function ProposalSection({viewModel}: InviteSectionProps) {
  const {invite, isRecipient} = viewModel;
  const {club, counteredInvite} = invite;
  return (
    <>
      {invite.status === 'open' && invite.isTimePassed && (
        <Banner
          tone="warning"
          message={translateMessage(
            isRecipient
              ? 'invites.timePassedReceived'
              : 'invites.timePassedSent',
          )}
        />
      )}
      <ListGroup>
        <ListRow
          icon="calendar"
          title={formatProposedTime(invite.proposedAt)}
          subtitle={translateMessage(
            invite.status === 'accepted'
              ? 'invites.agreedTime'
              : 'invites.proposedTime',
          )}
        />
        <ListRow
          icon="map-marker-outline"
          title={club?.name ?? translateMessage('invites.noClub')}
          subtitle={translateMessage('invites.club')}
          onPress={club ? () => viewModel.openClub(club.id) : undefined}
        />
        {counteredInvite && (
          <ListRow
            icon="history"
            tone="mutedText"
            title={formatProposedTime(counteredInvite.proposedAt)}
            subtitle={[
              translateMessage('invites.earlierOffer'),
              counteredInvite.club?.name,
            ]
              .filter(Boolean)
              .join(' · ')}
          />
        )}
      </ListGroup>
    </>
  );
}
