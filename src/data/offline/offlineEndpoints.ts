import {GAME_TYPES} from '@/utils/gameTypes';

import {api} from '../api';
import {CITY_CLUBS, clubsApi} from '../clubs/clubsApi';
import {leaguePagesApi} from '../leagues/pagedQueries';
import {RECENT_MATCHES_ARG} from '../matches/matchQueries';
import {notificationsApi} from '../notifications/notificationsApi';
import {playersApi} from '../players/playersApi';
import {
  LISTED_STATUSES,
  tournamentPagesApi,
} from '../tournaments/tournamentPages';
import {
  prefetchQuery,
  retainQuery,
  type OfflineEndpoint,
} from './offlineEndpoint';

/**
 * The queries that open without a connection. `prefetchQuery` fetches the given arguments ahead and
 * keeps them up to date; `retainQuery` stores what the player has opened.
 */
export const offlineEndpoints: OfflineEndpoint[] = [
  prefetchQuery(api.endpoints.getAccount, [undefined]),
  prefetchQuery(api.endpoints.getHome, [undefined]),
  prefetchQuery(
    api.endpoints.getStats,
    GAME_TYPES.map(gameType => ({gameType})),
  ),
  prefetchQuery(api.endpoints.listAchievements, [undefined]),
  prefetchQuery(api.endpoints.listMatches, [RECENT_MATCHES_ARG]),
  prefetchQuery(api.endpoints.listKnownOpponents, [undefined]),
  prefetchQuery(api.endpoints.listOwnLeagueSeasons, [undefined]),
  prefetchQuery(api.endpoints.listPlayableMatches, [undefined]),
  prefetchQuery(clubsApi.endpoints.clubPages, [CITY_CLUBS]),
  prefetchQuery(leaguePagesApi.endpoints.leaguePages, [{}]),
  prefetchQuery(
    tournamentPagesApi.endpoints.tournamentPages,
    LISTED_STATUSES.map(status => ({status})),
  ),
  retainQuery(api.endpoints.getTournament),
  retainQuery(api.endpoints.listTournamentEntries),
  retainQuery(api.endpoints.getBracket),
  retainQuery(api.endpoints.getRoundRobinStandings),
  retainQuery(api.endpoints.getTournamentSchedule),
  retainQuery(api.endpoints.getLeague),
  retainQuery(api.endpoints.getLeagueConsole),
  retainQuery(leaguePagesApi.endpoints.seasonMatchPages),
  retainQuery(leaguePagesApi.endpoints.pastSeasonPages),
  retainQuery(leaguePagesApi.endpoints.organizedLeaguePages),
  retainQuery(api.endpoints.getClub),
  retainQuery(clubsApi.endpoints.clubTournamentPages),
  retainQuery(api.endpoints.getNotificationSettings),
  retainQuery(api.endpoints.getPlayer),
  retainQuery(api.endpoints.getReputation),
  retainQuery(api.endpoints.getInvite),
  retainQuery(api.endpoints.getRankingStanding),
  retainQuery(playersApi.endpoints.rankingPages),
  // Each search text would add an entry.
  retainQuery(playersApi.endpoints.playerPages, ({query}) => !query),
  retainQuery(playersApi.endpoints.blockedPlayerPages),
  retainQuery(api.endpoints.listSuggestedOpponents),
  retainQuery(notificationsApi.endpoints.notificationPages),
];
