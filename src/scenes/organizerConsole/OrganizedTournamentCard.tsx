import {Card} from '@/components/Card';
import {Icon, type IconName} from '@/components/Icon';
import {Row} from '@/components/Row';
import {EventSummary} from '@/components/EventSummary';
import {Tag} from '@/components/Tag';
import type {TournamentListItem, TournamentStatus} from '@/data/api';
import {formatDateTime, translateMessage} from '@/i18n';
import type {Tone} from '@/theme';

interface OrganizedTournamentCardProps {
  tournament: TournamentListItem;
  onPress: () => void;
}

const STATUS_APPEARANCES: Record<
  TournamentStatus,
  {icon: IconName; tone: Tone}
> = {
  registration: {icon: 'account-plus', tone: 'gold'},
  live: {icon: 'access-point', tone: 'negative'},
  finished: {icon: 'flag-checkered', tone: 'mutedText'},
  cancelled: {icon: 'cancel', tone: 'mutedText'},
};

export function OrganizedTournamentCard({
  tournament,
  onPress,
}: OrganizedTournamentCardProps) {
  const {status, startsAt, club} = tournament;
  return (
    <Card onPress={onPress}>
      <EventSummary
        gameType={tournament.gameType}
        title={tournament.name}
        subtitle={`${formatDateTime(startsAt)} · ${club?.name ?? tournament.city}`}
        trailing={<Icon name="chevron-right" tone="mutedText" />}
      />
      <Row gap="sm" isWrapping>
        <Tag
          {...STATUS_APPEARANCES[status]}
          label={translateMessage(
            `organizerConsole.tournamentStatus.${status}`,
          )}
        />
        <Tag
          icon="account-multiple"
          label={translateMessage('leagues.playerCount', {
            count: tournament.entrantCount,
          })}
        />
      </Row>
    </Card>
  );
}
