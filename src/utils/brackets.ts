import type {
  MatchSide,
  Tournament,
  TournamentFormat,
  TournamentMatch,
  TournamentMatchStatus,
} from '@/data/api';

export interface BracketShape {
  format: TournamentFormat;
  /** The number of rounds of a round-robin, or of the winners bracket. */
  roundCount: number;
}

export interface ScoredSide {
  side: MatchSide;
  /** The final score, or else the running or reported one. */
  frameCount: number | null;
  outcome: 'won' | 'lost' | null;
}

const OPEN_STATUSES: TournamentMatchStatus[] = [
  'waiting',
  'ready',
  'called',
  'playing',
  'reported',
  'disputed',
];

export function getBracketShape({
  format,
  entrantCount,
}: Pick<Tournament, 'format' | 'entrantCount'>): BracketShape {
  const roundCount =
    format === 'round_robin'
      ? entrantCount - 1 + (entrantCount % 2)
      : Math.ceil(Math.log2(entrantCount));
  return {format, roundCount};
}

export function isMatchOpen({status}: TournamentMatch): boolean {
  return OPEN_STATUSES.includes(status);
}

export function isMatchInProgress({status}: TournamentMatch): boolean {
  return status === 'called' || status === 'playing';
}

export function hasEntrant(
  {sideA, sideB}: TournamentMatch,
  entryId: string | undefined,
): boolean {
  return (
    entryId !== undefined &&
    (sideA.entrant?.id === entryId || sideB.entrant?.id === entryId)
  );
}

/** Returns side A and side B of `match`. A bye has no winner or loser. */
export function getScoredSides(
  match: TournamentMatch,
): [ScoredSide, ScoredSide] {
  const isDecided = match.status === 'finished' || match.status === 'walkover';

  function buildSide(side: MatchSide, frameCount: number | null): ScoredSide {
    const hasWon = side.entrant?.id === match.winnerEntryId;
    const outcome = hasWon ? 'won' : 'lost';
    return {side, frameCount, outcome: isDecided ? outcome : null};
  }

  return [
    buildSide(match.sideA, match.framesA ?? match.provisionalFramesA),
    buildSide(match.sideB, match.framesB ?? match.provisionalFramesB),
  ];
}
