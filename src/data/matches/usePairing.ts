import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';

import {
  type GameType,
  type PlayerSummary,
  useGetPlayerQuery,
  useListKnownOpponentsQuery,
  useListOwnLeagueSeasonsQuery,
  useListPlayableMatchesQuery,
} from '../api';
import {useAccount} from '../session/hooks';
import {
  createLeagueFixtures,
  createScheduledFixture,
  createTournamentFixture,
  findFixture,
  type Fixture,
  type MatchLink,
} from './fixtures';
import {useRecentMatches} from './matchQueries';

export interface PairingParams extends MatchLink {
  opponentId?: string;
  gameType?: GameType;
}

export interface Pairing {
  opponent: PlayerSummary | null;
  gameType: GameType;
  link: MatchLink;
}

function useFixtures(): Fixture[] {
  const accountId = useAccount().id;
  const playableMatches = useListPlayableMatchesQuery().data?.items ?? [];
  const seasons = useListOwnLeagueSeasonsQuery().data?.items ?? [];
  const recentMatches = useRecentMatches().data?.items ?? [];
  return [
    ...playableMatches.map(match => createTournamentFixture(match, accountId)),
    ...recentMatches
      .filter(({status}) => status === 'scheduled')
      .map(match => createScheduledFixture(match, accountId)),
    ...seasons.flatMap(createLeagueFixtures),
  ];
}

/** Looks in the offline data first, and asks the server only for an unknown player. */
function usePlayerSummary(
  playerId: string | undefined,
): PlayerSummary | undefined {
  const knownOpponents = useListKnownOpponentsQuery().data?.items ?? [];
  const recentMatches = useRecentMatches().data?.items ?? [];
  const cachedPlayer = [
    ...knownOpponents,
    ...recentMatches.flatMap(({playerA, playerB}) => [playerA, playerB]),
  ].find(({id}) => id === playerId);
  const query = useGetPlayerQuery(
    playerId && !cachedPlayer ? {playerId} : skipToken,
  );
  return cachedPlayer ?? query.currentData;
}

/** Keeps its first known value, so that a match arriving later cannot change an open form. */
function useLastGameType(): GameType | undefined {
  const latestGameType = useRecentMatches().data?.items[0]?.gameType;
  const [gameType, setGameType] = useState(latestGameType);
  if (gameType === undefined && latestGameType !== undefined) {
    setGameType(latestGameType);
  }
  return gameType;
}

/** Resolves the route parameters of Record Match and Live Score. Works offline. */
export function usePairing(params: PairingParams) {
  const {opponentId, scheduledMatchId, leagueSeasonId, tournamentMatchId} =
    params;
  const link = {scheduledMatchId, leagueSeasonId, tournamentMatchId};
  const fixtures = useFixtures();
  const fixture = findFixture(fixtures, link, opponentId);
  const hasFixedOpponent =
    opponentId !== undefined || fixture?.kind !== 'league';
  const accountId = useAccount().id;
  const namedOpponent = usePlayerSummary(
    opponentId === accountId ? undefined : opponentId,
  );
  const lastGameType = useLastGameType();
  const pairing: Pairing = {
    opponent:
      (hasFixedOpponent ? fixture?.opponent : undefined) ??
      namedOpponent ??
      null,
    gameType: fixture?.gameType ?? params.gameType ?? lastGameType ?? 'pool',
    link,
  };
  return {pairing, fixture, fixtures};
}

/** Copies the fields of `PlayerSummary`, so that a whole profile is never stored with a match. */
export function toPlayerSummary({
  id,
  displayName,
  photoUrl,
  isDeleted,
}: PlayerSummary): PlayerSummary {
  return {id, displayName, photoUrl, isDeleted};
}
