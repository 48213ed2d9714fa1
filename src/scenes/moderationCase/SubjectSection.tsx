import {useNavigation} from '@react-navigation/native';

import {Card} from '@/components/Card';
import {Column} from '@/components/Column';
import {EventSummary} from '@/components/EventSummary';
import {Icon} from '@/components/Icon';
import {Illustration} from '@/components/Illustration';
import {ListGroup} from '@/components/ListGroup';
import {ListRow} from '@/components/ListRow';
import {MatchScoreCard} from '@/components/MatchScoreCard';
import {PlayerRecordCard} from '@/components/PlayerRecordCard';
import {Row} from '@/components/Row';
import {Text} from '@/components/Text';
import type {CaseEvent, Club} from '@/data/api';
import {formatDateTime, translateMessage} from '@/i18n';
import {isCaseAboutPlayers} from '@/utils/moderation';

import type {CaseSectionProps} from './useModerationCaseViewModel';

function ClubSubject({club}: {club: Club}) {
  const {lat, lng, tables, city} = club;
  const isPinned = lat !== null && lng !== null;
  return (
    <>
      <Card isGlowing>
        <Row>
          <Illustration name="table" width={88} />
          <Column isFlexible>
            <Text variant="title">{club.name}</Text>
          </Column>
        </Row>
      </Card>
      <ListGroup>
        <ListRow
          icon="map-marker-outline"
          title={club.address ?? translateMessage('moderation.case.noAddress')}
          subtitle={[city.name, city.region].filter(Boolean).join(', ')}
        />
        {tables !== null && (
          <ListRow
            icon="billiards-rack"
            title={translateMessage('clubs.tables', {count: tables})}
          />
        )}
        <ListRow
          icon="crosshairs-gps"
          title={translateMessage(
            isPinned ? 'moderation.case.pinned' : 'moderation.case.notPinned',
          )}
          subtitle={isPinned && `${lat.toFixed(4)}, ${lng.toFixed(4)}`}
        />
      </ListGroup>
    </>
  );
}

function EventSubject({
  event,
  isTournament,
}: {
  event: CaseEvent;
  isTournament: boolean;
}) {
  const navigation = useNavigation();
  const openTournament = () =>
    navigation.navigate('TournamentDetail', {tournamentId: event.id});
  return (
    <Card isGlowing onPress={isTournament ? openTournament : undefined}>
      <EventSummary
        gameType={event.gameType}
        title={event.name}
        subtitle={`${translateMessage(`gameTypes.${event.gameType}`)} · ${event.city.name}`}
        trailing={
          isTournament && <Icon name="chevron-right" tone="mutedText" />
        }
      />
    </Card>
  );
}

/** The result, club, event or players that the case is about. */
export function SubjectSection({detail, viewModel}: CaseSectionProps) {
  const {kind, match, club, event} = detail.summary;
  if (isCaseAboutPlayers(detail.summary)) {
    return detail.records.map((record, index) => (
      <PlayerRecordCard
        key={record.player.id}
        isGlowing={index === 0}
        record={record}
        onPress={() => viewModel.openRecord(record.player.id)}
      />
    ));
  }
  return (
    <>
      {club && <ClubSubject club={club} />}
      {event && (
        <EventSubject event={event} isTournament={kind === 'tournament'} />
      )}
      {match && (
        <>
          <MatchScoreCard
            match={match}
            playerId={match.playerAId}
            onPressPlayer={viewModel.openRecord}
          />
          <ListGroup>
            <ListRow
              icon="calendar"
              title={translateMessage('moderation.case.openMatch')}
              subtitle={[formatDateTime(match.playedAt), match.club?.name]
                .filter(Boolean)
                .join(' · ')}
              onPress={() => viewModel.openMatch(match.id)}
            />
          </ListGroup>
        </>
      )}
    </>
  );
}
