import {useNavigation} from '@react-navigation/native';

import {Card} from '@/components/Card';
import {EventSummary} from '@/components/EventSummary';
import {Icon} from '@/components/Icon';
import {ListGroup} from '@/components/ListGroup';
import {ListRow} from '@/components/ListRow';
import {MatchScoreCard} from '@/components/MatchScoreCard';
import {Text} from '@/components/Text';
import type {CaseEvent, Club} from '@/data/api';
import {formatDateTime, translateMessage} from '@/i18n';

import type {CaseSectionProps} from './useModerationCaseViewModel';

function ClubSubject({club}: {club: Club}) {
  const {lat, lng, tables, city} = club;
  const isPinned = lat !== null && lng !== null;
  return (
    <>
      <Card isGlowing>
        <Text variant="title">{club.name}</Text>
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

/** The result, club or event that the case is about. A case about a player has none. */
export function SubjectSection({detail, viewModel}: CaseSectionProps) {
  const {kind, match, club, event} = detail.summary;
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
