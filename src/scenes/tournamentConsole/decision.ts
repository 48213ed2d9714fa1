import type {Entrant, TournamentMatch} from '@/data/api';
import {formatScore, translateMessage} from '@/i18n';

export interface Score {
  framesA: number;
  framesB: number;
}

/** What the organizer decides about a match. A walkover without a winner means that both were absent. */
export type Decision =
  | ({type: 'score'} & Score)
  | {type: 'walkover'; winnerEntryId: string | null}
  | {type: 'reopen'};

export function isMatchDecided({status}: TournamentMatch): boolean {
  return status === 'finished' || status === 'walkover';
}

export function listEntrants({sideA, sideB}: TournamentMatch): Entrant[] {
  return [sideA.entrant, sideB.entrant].filter(entrant => entrant !== null);
}

/** The final, reported or running score, or else 0–0. */
export function getCurrentScore(match: TournamentMatch): Score {
  return {
    framesA: match.framesA ?? match.provisionalFramesA ?? 0,
    framesB: match.framesB ?? match.provisionalFramesB ?? 0,
  };
}

export function isSameScore(first: Score, second: Score): boolean {
  return first.framesA === second.framesA && first.framesB === second.framesB;
}

/** True if one side has `raceTo` frames and the other has fewer. */
export function isRaceScore(
  {framesA, framesB}: Score,
  raceTo: number,
): boolean {
  return framesA !== framesB && Math.max(framesA, framesB) === raceTo;
}

export function findWinner(
  match: TournamentMatch,
  decision: Decision,
): Entrant | undefined {
  switch (decision.type) {
    case 'score':
      return listEntrants(match)[decision.framesA > decision.framesB ? 0 : 1];
    case 'walkover':
      return listEntrants(match).find(({id}) => id === decision.winnerEntryId);
    case 'reopen':
      return undefined;
  }
}

/** True if `decision` discards an outcome or a report, which the organizer must confirm. */
export function requiresConfirmation(
  match: TournamentMatch,
  decision: Decision,
): boolean {
  if (decision.type === 'reopen') {
    return true;
  }
  const winnerEntryId = findWinner(match, decision)?.id ?? null;
  const discardsScore =
    match.status === 'finished' && decision.type === 'walkover';
  return (
    isMatchDecided(match) &&
    (discardsScore || winnerEntryId !== match.winnerEntryId)
  );
}

/** "Mira Holt wins 5–3". */
export function describeDecision(
  match: TournamentMatch,
  decision: Decision,
): string {
  const name = findWinner(match, decision)?.displayName ?? '';
  switch (decision.type) {
    case 'score': {
      const frames = [decision.framesA, decision.framesB];
      return translateMessage('tournamentConsole.result.win', {
        name,
        score: formatScore(Math.max(...frames), Math.min(...frames)),
      });
    }
    case 'walkover':
      return decision.winnerEntryId === null
        ? translateMessage('tournamentConsole.result.bothOut')
        : translateMessage('tournamentConsole.result.walkoverWin', {name});
    case 'reopen':
      return translateMessage('tournamentConsole.correction.reopened');
  }
}
