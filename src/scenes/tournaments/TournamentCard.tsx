import {Card} from '@/components/Card';
import {Column} from '@/components/Column';
import {Divider} from '@/components/Divider';
import {EntrantAvatar} from '@/components/EntrantAvatar';
import {EventSummary} from '@/components/EventSummary';
import {FittedText} from '@/components/FittedText';
import {Icon} from '@/components/Icon';
import {ProgressBar} from '@/components/ProgressBar';
import {Row} from '@/components/Row';
import {Tag} from '@/components/Tag';
import {Text} from '@/components/Text';
import type {Entrant, TournamentListItem} from '@/data/api';
import {formatDate, translateMessage} from '@/i18n';
import {
  formatRaceLength,
  formatStartTime,
  formatTournamentFormat,
} from '@/i18n/tournaments';

interface TournamentProps {
  tournament: TournamentListItem;
}

function Tags({tournament}: TournamentProps) {
  const {status, isEntered, entrantCount} = tournament;
  return (
    <Row gap="sm" isWrapping>
      {isEntered && (
        <Tag
          icon="check"
          tone="positive"
          label={translateMessage(
            status === 'finished'
              ? 'tournaments.played'
              : 'tournaments.entered',
          )}
        />
      )}
      {tournament.scope === 'regional' && (
        <Tag tone="gold" label={translateMessage('tournaments.regional')} />
      )}
      <Tag label={formatTournamentFormat(tournament.format)} />
      {status === 'registration' ? (
        <Tag label={formatRaceLength(tournament.raceTo)} />
      ) : (
        <Tag
          label={translateMessage('tournaments.entrantCount', {
            count: entrantCount,
          })}
        />
      )}
    </Row>
  );
}

function Capacity({tournament: {entrantCount, maxEntrants}}: TournamentProps) {
  const label = translateMessage('tournaments.capacity', {
    count: entrantCount,
    maximum: maxEntrants,
  });
  return (
    <Row>
      <Column isFlexible>
        <ProgressBar value={entrantCount} maximum={maxEntrants} label={label} />
      </Column>
      <Text variant="small" tone="mutedText">
        {entrantCount < maxEntrants
          ? label
          : translateMessage('tournaments.full')}
      </Text>
    </Row>
  );
}

function Champion({entrant}: {entrant: Entrant}) {
  return (
    <>
      <Divider />
      <Row>
        <EntrantAvatar entrant={entrant} size={40} />
        <Column isFlexible>
          <Text variant="caption" tone="gold">
            {translateMessage('tournaments.champion')}
          </Text>
          <FittedText variant="bodyStrong">{entrant.displayName}</FittedText>
        </Column>
        <Icon name="trophy" tone="gold" />
      </Row>
    </>
  );
}

export function TournamentCard({
  tournament,
  onPress,
}: TournamentProps & {onPress: () => void}) {
  const {status, club, champion} = tournament;
  const time =
    status === 'finished'
      ? formatDate(tournament.startsAt)
      : formatStartTime(tournament);
  return (
    <Card onPress={onPress}>
      <EventSummary
        gameType={tournament.gameType}
        title={tournament.name}
        subtitle={`${time} · ${club?.name ?? tournament.city}`}
        trailing={
          status === 'live' ? (
            <Tag
              icon="access-point"
              tone="link"
              label={translateMessage('tournaments.live')}
            />
          ) : (
            <Icon name="chevron-right" tone="mutedText" />
          )
        }
      />
      <Tags tournament={tournament} />
      {status === 'registration' && <Capacity tournament={tournament} />}
      {champion && <Champion entrant={champion} />}
    </Card>
  );
}
