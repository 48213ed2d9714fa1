import {GAME_TYPES} from '@/utils/gameTypes';

export const MIRA = {
  id: 'mira',
  displayName: 'Mira Holt',
  photoUrl: null,
  isDeleted: false,
};
export const TOM = {...MIRA, id: 'tom', displayName: 'Tom Reyes'};

export function createPlayerCard(displayName: string, fields = {}) {
  return {
    ...TOM,
    id: displayName.split(' ')[0].toLowerCase(),
    displayName,
    cityName: 'Leeds',
    reputation: 3,
    isFollowed: false,
    ratings: GAME_TYPES.map(gameType => ({
      gameType,
      value: 1300,
      ratedMatches: 5,
    })),
    ...fields,
  };
}

export function createProfile(displayName: string, fields = {}) {
  const matchup = {
    viewerRating: 1200,
    winProbability: 0.36,
    headToHead: {wins: 1, losses: 2},
  };
  return {
    ...createPlayerCard(displayName),
    createdAt: '2026-01-10T12:00:00Z',
    isActive: true,
    followerCount: 0,
    games: GAME_TYPES.map(gameType => ({
      gameType,
      rating: 1300,
      ratedMatches: 5,
      cityPosition: null,
      trend: [],
      matchup,
    })),
    achievements: [],
    recentMatches: [],
    ...fields,
  };
}

/** An open invite from Tom to Mira. */
export function createInvite(fields = {}) {
  return {
    id: 'invite-1',
    fromId: TOM.id,
    toId: MIRA.id,
    sender: TOM,
    recipient: MIRA,
    gameType: 'pool',
    proposedAt: '2099-01-12T19:30:00.000Z',
    isTimePassed: false,
    club: null,
    leagueSeasonId: null,
    status: 'open',
    counteredInviteId: null,
    counteredInvite: null,
    counterOffer: null,
    matchId: null,
    match: null,
    expiresAt: '2099-01-17T12:00:00Z',
    ...fields,
  };
}

export function createScheduledMatch(fields = {}) {
  return {
    id: 'match-1',
    gameType: 'pool',
    status: 'scheduled',
    playerAId: TOM.id,
    playerBId: MIRA.id,
    playerA: TOM,
    playerB: MIRA,
    playedAt: '2099-01-12T19:30:00.000Z',
    club: null,
    ...fields,
  };
}

export function createHome(fields = {}) {
  return {ratings: [], upcomingMatches: [], tournamentMatches: [], ...fields};
}
