import {useNavigation} from '@react-navigation/native';

import type {CachedMatch} from '@/data/matches/useMatch';
import {formatDateTime, translateMessage} from '@/i18n';

import {ListGroup} from '../ListGroup';
import {ListRow} from '../ListRow';

/** When and where a match was played, with links to its club and its league or tournament. */
export function MatchFacts({match}: {match: CachedMatch}) {
  const navigation = useNavigation();
  const {club, league, tournament} = match;
  return (
    <ListGroup>
      <ListRow
        icon="calendar"
        title={formatDateTime(match.playedAt)}
        subtitle={translateMessage(
          match.framesA === null
            ? 'matches.status.scheduled'
            : 'matches.played',
        )}
      />
      {club && (
        <ListRow
          icon="map-marker-outline"
          title={club.name}
          subtitle={translateMessage('matches.club')}
          onPress={() => navigation.navigate('ClubDetail', {clubId: club.id})}
        />
      )}
      {league && (
        <ListRow
          icon="format-list-numbered"
          title={league.name}
          subtitle={translateMessage('matches.kinds.league')}
          onPress={() =>
            navigation.navigate('LeagueDetail', {leagueId: league.id})
          }
        />
      )}
      {tournament && (
        <ListRow
          icon="trophy-outline"
          title={tournament.name}
          subtitle={translateMessage('matches.kinds.tournament')}
          onPress={() =>
            navigation.navigate('TournamentDetail', {
              tournamentId: tournament.id,
            })
          }
        />
      )}
    </ListGroup>
  );
}
