import dayjs from 'dayjs';

import type {MatchSide, TournamentMatch} from '@/data/api';
import {getScoredSides, type BracketShape} from '@/utils/brackets';

import {formatDateTime, formatTime} from './dates';
import {translateMessage} from './translate';

/** Indexed by the number of rounds that follow. */
const CLOSING_ROUND_KEYS = ['final', 'semiFinals', 'quarterFinals'] as const;

function formatWinnersRound(
  round: number,
  {format, roundCount}: BracketShape,
): string {
  const key = CLOSING_ROUND_KEYS[roundCount - round];
  if (key === 'final' && format === 'double_elim') {
    return translateMessage('brackets.rounds.winnersFinal');
  }
  return translateMessage(`brackets.rounds.${key ?? 'winners'}`, {round});
}

/** "Quarter-finals", "Losers round 2" or "Grand final". */
export function formatRoundName(
  {bracket, round}: Pick<TournamentMatch, 'bracket' | 'round'>,
  shape: BracketShape,
): string {
  switch (bracket) {
    case 'winners':
      return formatWinnersRound(round, shape);
    case 'losers':
      return round === 2 * (shape.roundCount - 1)
        ? translateMessage('brackets.rounds.losersFinal')
        : translateMessage('brackets.rounds.losers', {round});
    case 'final':
      return translateMessage(
        round === 1 ? 'brackets.rounds.grandFinal' : 'brackets.rounds.reset',
      );
    case 'rr':
      return translateMessage('brackets.rounds.roundRobin', {round});
  }
}

/** The entrant's name, "Winner of 4", "Loser of 4" or "Bye". */
export function formatSideName(side: MatchSide): string {
  if (side.entrant) {
    return side.entrant.displayName;
  }
  if (side.type === 'bye') {
    return translateMessage('brackets.status.bye');
  }
  return translateMessage(
    side.sourceType === 'loser' ? 'brackets.loserOf' : 'brackets.winnerOf',
    {number: side.sourceNumber},
  );
}

function formatMatchTime(time: string): string {
  return dayjs().isSame(time, 'day')
    ? translateMessage('brackets.status.scheduled', {time: formatTime(time)})
    : formatDateTime(time);
}

/** "Live · table 1", "About 15:20" or "Finished". */
export function formatMatchStatus(match: TournamentMatch): string {
  const {status, scheduledAt, tableNumber} = match;
  if ((status === 'waiting' || status === 'ready') && scheduledAt !== null) {
    return formatMatchTime(scheduledAt);
  }
  if (status === 'walkover' && match.winnerEntryId === null) {
    return translateMessage('brackets.status.bothAbsent');
  }
  const statusName = translateMessage(`brackets.status.${status}`);
  return (status === 'called' || status === 'playing') && tableNumber !== null
    ? translateMessage('brackets.status.onTable', {
        status: statusName,
        table: tableNumber,
      })
    : statusName;
}

/** The accessibility label: "Match 3: Mira Holt 5, won; Joe Marsh 2. Finished". */
export function describeMatch(match: TournamentMatch): string {
  const sides = getScoredSides(match).map(({side, frameCount, outcome}) => {
    const text = `${formatSideName(side)} ${frameCount ?? ''}`.trim();
    return outcome === 'won' ? translateMessage('brackets.won', {text}) : text;
  });
  const name = translateMessage('brackets.match', {number: match.number});
  return `${name}: ${sides.join('; ')}. ${formatMatchStatus(match)}`;
}
