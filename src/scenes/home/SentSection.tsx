import {ListGroup} from '@/components/ListGroup';
import {MatchRow} from '@/components/MatchRow';
import {PlayerRow} from '@/components/PlayerRow';
import {SectionHeader} from '@/components/SectionHeader';
import {translateMessage} from '@/i18n';

import {describeProposal, joinDetails} from './descriptions';
import type {HomeSectionProps} from './useHomeViewModel';

export function SentSection({
  home,
  account,
  openMatch,
  openInvite,
}: HomeSectionProps) {
  const invites = home.invites.filter(invite => invite.fromId === account.id);
  if (home.matchesAwaitingOpponent.length + invites.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={translateMessage('home.sent.title')} />
      <ListGroup>
        {home.matchesAwaitingOpponent.map(match => (
          <MatchRow
            key={match.id}
            match={match}
            playerId={account.id}
            onPress={() => openMatch(match.id)}
          />
        ))}
        {invites.map(invite => (
          <PlayerRow
            key={invite.id}
            player={invite.recipient}
            subtitle={joinDetails(
              translateMessage('home.sent.invite'),
              describeProposal(invite),
            )}
            onPress={() => openInvite(invite.id)}
          />
        ))}
      </ListGroup>
    </>
  );
}
