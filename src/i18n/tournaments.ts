import type {TournamentFormat} from '@/data/api';

import {translateMessage} from './translate';

export function formatTournamentFormat(format: TournamentFormat): string {
  return translateMessage(`tournaments.formats.${format}`);
}

/** "Race to 5". */
export function formatRaceLength(raceTo: number): string {
  return translateMessage('tournaments.raceTo', {count: raceTo});
}
