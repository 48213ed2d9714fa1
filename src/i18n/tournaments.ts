import type {TournamentFormat, TournamentSummary} from '@/data/api';

import {formatTime, formatWeekday} from './dates';
import {translateMessage} from './translate';

export function formatTournamentFormat(format: TournamentFormat): string {
  return translateMessage(`tournaments.formats.${format}`);
}

/** "Race to 5". */
export function formatRaceLength(raceTo: number): string {
  return translateMessage('tournaments.raceTo', {count: raceTo});
}

/** "Double elimination · Race to 5". */
export function formatTournamentRules({
  format,
  raceTo,
}: TournamentSummary): string {
  return `${formatTournamentFormat(format)} · ${formatRaceLength(raceTo)}`;
}

/** "Sat 16 Jan, 13:00". */
export function formatStartTime({startsAt}: TournamentSummary): string {
  return `${formatWeekday(startsAt)}, ${formatTime(startsAt)}`;
}
