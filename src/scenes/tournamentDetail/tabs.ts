import type {Tournament} from '@/data/api';

export type TournamentTab =
  'results' | 'bracket' | 'table' | 'schedule' | 'entrants' | 'info';

/** The tabs that have content at the tournament's stage. The first is the default. */
export function listTabs({
  status,
  format,
  startedAt,
}: Tournament): [TournamentTab, ...TournamentTab[]] {
  const drawTab = format === 'round_robin' ? 'table' : 'bracket';
  if (startedAt === null) {
    return ['info', 'entrants'];
  }
  switch (status) {
    case 'live':
      return [drawTab, 'schedule', 'entrants', 'info'];
    case 'finished':
      return ['results', drawTab, 'info'];
    default:
      return ['info', drawTab, 'entrants'];
  }
}
