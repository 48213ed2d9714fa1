import {DecisionRow} from '@/components/DecisionRow';
import {ListGroup} from '@/components/ListGroup';
import {PlayerRecordCard} from '@/components/PlayerRecordCard';
import {ReviewedMatchRow} from '@/components/ReviewedMatchRow';
import {SectionHeader} from '@/components/SectionHeader';
import {Text} from '@/components/Text';
import type {CaseSummary} from '@/data/api';
import {formatScore, translateMessage} from '@/i18n';
import {isCaseAboutPlayers} from '@/utils/moderation';

import type {CaseSectionProps} from './useModerationCaseViewModel';

const DECISIONS_PER_PARTY = 3;

function formatPartyHeading({club, event}: CaseSummary): string {
  if (club) {
    return translateMessage('moderation.case.suggestedBy');
  }
  return translateMessage(
    event ? 'moderation.case.organizer' : 'moderation.case.parties',
  );
}

export function PartySection({
  detail: {summary, records},
  viewModel,
}: CaseSectionProps) {
  return (
    records.length > 0 &&
    !isCaseAboutPlayers(summary) && (
      <>
        <SectionHeader title={formatPartyHeading(summary)} />
        {records.map(record => (
          <PlayerRecordCard
            key={record.player.id}
            record={record}
            onPress={() => viewModel.openRecord(record.player.id)}
          />
        ))}
      </>
    )
  );
}

export function DecisionSection({detail}: Pick<CaseSectionProps, 'detail'>) {
  const decisions = detail.records.flatMap(({history}) =>
    history.slice(0, DECISIONS_PER_PARTY),
  );
  return (
    decisions.length > 0 && (
      <>
        <SectionHeader title={translateMessage('moderation.record.history')} />
        <ListGroup>
          {decisions.map(decision => (
            <DecisionRow key={decision.id} decision={decision} />
          ))}
        </ListGroup>
      </>
    )
  );
}

export function MatchSection({
  detail: {summary, matches, headToHead},
  viewModel,
}: CaseSectionProps) {
  const [player] = summary.parties;
  if (!player || matches.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={translateMessage(
          headToHead
            ? 'moderation.case.pairMatches'
            : 'moderation.case.playerMatches',
        )}
      />
      {headToHead && (
        <Text variant="small" tone="mutedText">
          {translateMessage('moderation.case.headToHead', {
            name: player.displayName,
            score: formatScore(headToHead.wins, headToHead.losses),
          })}
        </Text>
      )}
      <ListGroup>
        {matches.map(match => (
          <ReviewedMatchRow
            key={match.id}
            match={match}
            playerId={player.id}
            onPress={() => viewModel.openMatch(match.id)}
          />
        ))}
      </ListGroup>
    </>
  );
}
