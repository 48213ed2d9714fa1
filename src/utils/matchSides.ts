import type {Match, PlayerSummary} from '@/data/api';

export interface MatchSide {
  key: 'A' | 'B';
  player: PlayerSummary;
  frames: number | null;
  isWinner: boolean;
  ratingBefore: number | null;
  ratingAfter: number | null;
  ratingDelta: number | null;
}

function getMatchSide(match: Match, key: 'A' | 'B'): MatchSide {
  const player = match[`player${key}`];
  return {
    key,
    player,
    frames: match[`frames${key}`],
    isWinner: match.winnerId === player.id,
    ratingBefore: match[`ratingBefore${key}`],
    ratingAfter: match[`ratingAfter${key}`],
    ratingDelta: match[`ratingDelta${key}`],
  };
}

/** Returns both sides, that of `playerId` first. For a third party, player A is first. */
export function getMatchSides(
  match: Match,
  playerId: string,
): [own: MatchSide, opponent: MatchSide] {
  const sideA = getMatchSide(match, 'A');
  const sideB = getMatchSide(match, 'B');
  return match.playerBId === playerId ? [sideB, sideA] : [sideA, sideB];
}

export function isMatchPlayer(match: Match, playerId: string): boolean {
  return match.playerAId === playerId || match.playerBId === playerId;
}

export function isAwaitingAnswer(match: Match, playerId: string): boolean {
  return (
    match.status === 'pending_confirmation' && match.confirmerId === playerId
  );
}
