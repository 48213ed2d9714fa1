import {Button} from '@/components/Button';
import {EntrantAvatar} from '@/components/EntrantAvatar';
import {Icon} from '@/components/Icon';
import {ListGroup} from '@/components/ListGroup';
import {ListRow} from '@/components/ListRow';
import {Row} from '@/components/Row';
import {Sheet} from '@/components/Sheet';
import {Text} from '@/components/Text';
import type {TournamentMatch} from '@/data/api';
import {translateMessage} from '@/i18n';
import {
  formatMatchStatus,
  formatRoundName,
  formatSideName,
} from '@/i18n/brackets';
import {
  getBracketShape,
  getScoredSides,
  hasEntrant,
  isMatchOpen,
  type ScoredSide,
} from '@/utils/brackets';

import {describeEntrant} from './describeEntrant';
import {OwnMatchActions} from './OwnMatchActions';
import type {TournamentSectionProps} from './useTournamentDetailViewModel';

interface MatchSheetProps extends TournamentSectionProps {
  /** The tab's live matches, in which the selected one is looked up. */
  matches: TournamentMatch[] | undefined;
}

function SideRow({
  side,
  frameCount,
  outcome,
  viewModel,
}: ScoredSide & Pick<TournamentSectionProps, 'viewModel'>) {
  const {entrant} = side;
  const tone = entrant === null || outcome === 'lost' ? 'mutedText' : 'text';
  return (
    <ListRow
      leading={<EntrantAvatar entrant={entrant} size={44} />}
      title={formatSideName(side)}
      subtitle={entrant && describeEntrant(entrant)}
      tone={tone}
      trailing={
        <Row gap="sm">
          {outcome === 'won' && <Icon name="check" tone="positive" />}
          {frameCount !== null && (
            <Text variant="display" tone={tone}>
              {frameCount}
            </Text>
          )}
        </Row>
      }
      onPress={entrant ? viewModel.getProfileOpener(entrant) : undefined}
    />
  );
}

export function MatchSheet({matches, ...section}: MatchSheetProps) {
  const {tournament, viewModel} = section;
  const match = matches?.find(({id}) => id === viewModel.selectedMatchId);
  if (!match) {
    return null;
  }
  const {matchId, number} = match;
  const [sideA, sideB] = getScoredSides(match);
  const isOwnOpenMatch =
    tournament.status === 'live' &&
    isMatchOpen(match) &&
    hasEntrant(match, viewModel.ownEntryId);
  return (
    <Sheet
      isVisible
      title={formatRoundName(match, getBracketShape(tournament))}
      message={`${translateMessage('brackets.match', {number})} · ${formatMatchStatus(match)}`}
      onClose={viewModel.closeMatchSheet}>
      <ListGroup>
        <SideRow {...sideA} viewModel={viewModel} />
        <SideRow {...sideB} viewModel={viewModel} />
      </ListGroup>
      {isOwnOpenMatch && <OwnMatchActions {...section} match={match} />}
      {match.status === 'finished' && matchId !== null && (
        <Button
          variant="outline"
          label={translateMessage('tournamentDetail.match.details')}
          onPress={() => viewModel.openMatch(matchId)}
        />
      )}
    </Sheet>
  );
}
