import dayjs from 'dayjs';

import {formatDateTime, translateMessage} from '@/i18n';
import {getMatchSides} from '@/utils/matchSides';

import type {
  ClubSummary,
  GameType,
  Match,
  OwnLeagueSeason,
  PlayableMatch,
  PlayerSummary,
} from '../api';

const SUGGESTION_WINDOW_HOURS = 12;

/** The fields of a report that attach it to a scheduled match, a league or a tournament. */
export interface MatchLink {
  scheduledMatchId?: string;
  leagueSeasonId?: string;
  tournamentMatchId?: string;
}

/** A match other than a friendly that the player can play against one opponent. */
export interface Fixture {
  kind: 'tournament' | 'scheduled' | 'league';
  link: MatchLink;
  title: string;
  description: string;
  gameType: GameType;
  opponent: PlayerSummary;
  club: ClubSummary | null;
  /** True if a result recorded now against this opponent probably belongs to the fixture. */
  isDue: boolean;
  tournament?: TournamentFixture;
  /** The score that the bracket shows for a tournament match in progress. */
  runningScore?: {own: number; opponent: number};
}

export interface TournamentFixture {
  raceTo: number;
  /** The player's side in the bracket. */
  ownSide: 'A' | 'B';
  /** A guest has no account, so only the organizer can enter the result. */
  isOpponentGuest: boolean;
}

/** Returns the id that identifies `link`, or null for a friendly. */
export function getLinkId(link: MatchLink): string | null {
  return (
    link.tournamentMatchId ??
    link.scheduledMatchId ??
    link.leagueSeasonId ??
    null
  );
}

/** Without `opponentId`, returns the fixture of `link` against any opponent. */
export function findFixture(
  fixtures: Fixture[],
  link: MatchLink,
  opponentId: string | undefined,
): Fixture | undefined {
  return fixtures.find(
    fixture =>
      getLinkId(fixture.link) === getLinkId(link) &&
      (opponentId === undefined || fixture.opponent.id === opponentId),
  );
}

export function createTournamentFixture(
  {tournament, match, opponent}: PlayableMatch,
  accountId: string,
): Fixture {
  const ownSide = match.playerAId === accountId ? 'A' : 'B';
  const opponentSide = ownSide === 'A' ? 'B' : 'A';
  return {
    kind: 'tournament',
    link: {tournamentMatchId: match.id},
    title: tournament.name,
    description: translateMessage('matches.kinds.tournament'),
    gameType: tournament.gameType,
    opponent: opponent.player ?? {
      id: opponent.id,
      displayName: opponent.displayName,
      photoUrl: null,
      isDeleted: false,
    },
    club: tournament.club,
    isDue: true,
    tournament: {
      raceTo: tournament.raceTo,
      ownSide,
      isOpponentGuest: opponent.player === null,
    },
    runningScore: {
      own: match[`provisionalFrames${ownSide}`] ?? 0,
      opponent: match[`provisionalFrames${opponentSide}`] ?? 0,
    },
  };
}

export function createScheduledFixture(
  match: Match,
  accountId: string,
): Fixture {
  const [, {player: opponent}] = getMatchSides(match, accountId);
  const hoursApart = Math.abs(dayjs().diff(match.playedAt, 'hour'));
  return {
    kind: 'scheduled',
    link: {scheduledMatchId: match.id},
    title: formatDateTime(match.playedAt),
    description: translateMessage(
      match.leagueSeasonId ? 'matches.kinds.league' : 'matches.kinds.scheduled',
    ),
    gameType: match.gameType,
    opponent,
    club: match.club,
    isDue: hoursApart < SUGGESTION_WINDOW_HOURS,
  };
}

export function createLeagueFixtures(season: OwnLeagueSeason): Fixture[] {
  return season.opponents.map(({player, isInRange}) => ({
    kind: 'league',
    link: {leagueSeasonId: season.seasonId},
    title: season.name,
    description: translateMessage(
      isInRange ? 'matches.kinds.league' : 'recordMatch.fixture.outOfRange',
    ),
    gameType: season.gameType,
    opponent: player,
    club: null,
    isDue: isInRange,
  }));
}
