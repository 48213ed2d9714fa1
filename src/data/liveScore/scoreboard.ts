import type {GameType, PlayerSummary} from '../api';
import type {MatchLink, TournamentFixture} from '../matches/fixtures';
import type {ShotClock} from './shotClock';

export const SIDES = ['own', 'opponent'] as const;
export const BREAK_RULES = ['alternate', 'winner', 'loser'] as const;

export type Side = (typeof SIDES)[number];

export interface MatchRules {
  raceTo: number;
  firstBreaker: Side;
  breakRule: (typeof BREAK_RULES)[number];
  /** Time per shot; 0 turns the shot clock off. */
  shotSeconds: number;
}

export interface MatchSetup {
  opponent: PlayerSummary;
  gameType: GameType;
  link: MatchLink;
  tournament?: TournamentFixture;
  rules: MatchRules;
  /** The winner of each frame, in order. The score and the break derive from it. */
  frameWinners?: Side[];
}

export interface Scoreboard extends MatchSetup {
  frameWinners: Side[];
  clock: ShotClock;
  /** The players who have used their extension in the current frame. */
  extendedSides: Side[];
}

function getOtherSide(side: Side): Side {
  return side === 'own' ? 'opponent' : 'own';
}

export function countFrames({frameWinners}: Scoreboard, side: Side): number {
  return frameWinners.filter(winner => winner === side).length;
}

/** The order of the frames of `score` is unknown, so the leader's frames come last. */
export function buildFrameWinners(score: Record<Side, number>): Side[] {
  return [...SIDES]
    .sort((first, second) => score[first] - score[second])
    .flatMap(side => Array.from({length: score[side]}, () => side));
}

export function getMatchWinner(scoreboard: Scoreboard): Side | undefined {
  return SIDES.find(
    side => countFrames(scoreboard, side) >= scoreboard.rules.raceTo,
  );
}

export function getBreaker({frameWinners, rules}: Scoreboard): Side {
  const lastWinner = frameWinners[frameWinners.length - 1];
  if (!lastWinner) {
    return rules.firstBreaker;
  }
  switch (rules.breakRule) {
    case 'winner':
      return lastWinner;
    case 'loser':
      return getOtherSide(lastWinner);
    case 'alternate':
      return frameWinners.length % 2 === 0
        ? rules.firstBreaker
        : getOtherSide(rules.firstBreaker);
  }
}
