import {Card} from '@/components/Card';
import {Column} from '@/components/Column';
import {Icon, type IconName} from '@/components/Icon';
import {Row} from '@/components/Row';
import {Text} from '@/components/Text';
import type {TournamentMatch} from '@/data/api';
import {formatDateTime, translateMessage} from '@/i18n';
import {formatRoundName, formatSideName} from '@/i18n/brackets';
import {formatRaceLength} from '@/i18n/tournaments';
import {getBracketShape} from '@/utils/brackets';

import {OwnMatchActions} from './OwnMatchActions';
import {useStyles} from './styles';
import type {TournamentSectionProps} from './useTournamentDetailViewModel';

interface NextMatchCardProps extends TournamentSectionProps {
  match: TournamentMatch;
}

function buildHeading(
  {status, tableNumber, scheduledAt}: TournamentMatch,
  isResultQueued: boolean,
): {icon: IconName; title: string} {
  if (status === 'reported' || status === 'disputed') {
    return {
      icon: status === 'reported' ? 'timer-sand' : 'alert-outline',
      title: translateMessage(`tournamentDetail.nextMatch.${status}`),
    };
  }
  if (isResultQueued) {
    return {
      icon: 'cloud-upload-outline',
      title: translateMessage('tournamentDetail.nextMatch.queued'),
    };
  }
  if (tableNumber !== null) {
    return {
      icon: 'table-furniture',
      title: translateMessage('tournamentDetail.nextMatch.onTable', {
        table: tableNumber,
      }),
    };
  }
  if (status === 'playing') {
    return {
      icon: 'billiards',
      title: translateMessage('tournamentDetail.nextMatch.playing'),
    };
  }
  return {
    icon: 'clock-outline',
    title:
      scheduledAt === null
        ? translateMessage('tournamentDetail.nextMatch.next')
        : translateMessage('tournamentDetail.nextMatch.scheduled', {
            time: formatDateTime(scheduledAt),
          }),
  };
}

export function NextMatchCard(props: NextMatchCardProps) {
  const styles = useStyles();
  const {tournament, viewModel, match} = props;
  const {icon, title} = buildHeading(match, viewModel.isResultQueued(match));
  const isSideA = match.sideA.entrant?.id === viewModel.ownEntryId;
  const details = [
    translateMessage('tournamentDetail.nextMatch.opponent', {
      name: formatSideName(isSideA ? match.sideB : match.sideA),
    }),
    formatRoundName(match, getBracketShape(tournament)),
    formatRaceLength(tournament.raceTo),
  ];
  return (
    <Card isGlowing style={styles.nextMatch}>
      <Row>
        <Icon name={icon} size={28} tone="gold" />
        <Column isFlexible aria-live="polite">
          <Text variant="heading">{title}</Text>
          <Text variant="small" tone="mutedText">
            {details.join(' · ')}
          </Text>
        </Column>
      </Row>
      <OwnMatchActions {...props} />
    </Card>
  );
}
