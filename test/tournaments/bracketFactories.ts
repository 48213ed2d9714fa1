import type {Bracket, MatchSide, TournamentMatch} from '@/data/api';
import type {BracketUpdate} from '@/data/tournaments/bracketUpdates';

export const TOURNAMENT_ID = 'tournament';

/** The side of the guest "Player <seed>", whose entry id is `entry-<seed>`. */
export function createSide(seed: number): MatchSide {
  return {
    type: 'player',
    entrant: {
      id: `entry-${seed}`,
      seed,
      displayName: `Player ${seed}`,
      player: null,
      isWithdrawn: false,
    },
    sourceType: 'seed',
    sourceNumber: seed,
  };
}

export function createTournamentMatch(
  number: number,
  fields: Partial<TournamentMatch> = {},
): TournamentMatch {
  const undecidedSide: MatchSide = {
    type: 'undecided',
    entrant: null,
    sourceType: 'winner',
    sourceNumber: 1,
  };
  return {
    id: `match-${number}`,
    tournamentId: TOURNAMENT_ID,
    number,
    bracket: 'winners',
    round: 1,
    slot: 0,
    status: 'waiting',
    sideA: undecidedSide,
    sideB: undecidedSide,
    playerAId: null,
    playerBId: null,
    winnerId: null,
    winnerEntryId: null,
    framesA: null,
    framesB: null,
    provisionalFramesA: null,
    provisionalFramesB: null,
    matchId: null,
    scheduledAt: null,
    tableNumber: null,
    nextMatchId: null,
    loserNextMatchId: null,
    ...fields,
  };
}

/** An unplayed bracket at version 1, in which first-round match n is between players 2n − 1 and 2n. */
export function createBracket(
  slotCount: number,
  format: 'single_elim' | 'double_elim' = 'single_elim',
): Bracket {
  const roundCount = Math.log2(slotCount);
  const matches: TournamentMatch[] = [];

  function appendRound(bracket, round: number, matchCount: number) {
    for (let slot = 0; slot < matchCount; slot++) {
      matches.push(
        createTournamentMatch(matches.length + 1, {bracket, round, slot}),
      );
    }
  }

  for (let round = 1; round <= roundCount; round++) {
    const matchCount = slotCount / 2 ** round;
    appendRound('winners', round, matchCount);
    if (format === 'double_elim' && round > 1) {
      appendRound('losers', 2 * round - 3, matchCount);
      appendRound('losers', 2 * round - 2, matchCount);
    }
  }
  if (format === 'double_elim') {
    appendRound('final', 1, 1);
  }
  for (const match of matches.slice(0, slotCount / 2)) {
    match.status = 'ready';
    match.sideA = createSide(2 * match.number - 1);
    match.sideB = createSide(2 * match.number);
  }
  return {
    tournamentId: TOURNAMENT_ID,
    format,
    version: 1,
    isDraft: false,
    slotCount,
    roundCount,
    idleEntrant: null,
    matches,
  };
}

export function createUpdate(
  version: number,
  fields: Partial<BracketUpdate> = {},
): BracketUpdate {
  return {
    tournamentId: TOURNAMENT_ID,
    version,
    matches: [],
    removedMatchIds: [],
    ...fields,
  };
}
