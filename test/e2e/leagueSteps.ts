import dayjs from 'dayjs';

import type {League, LeagueConsole} from '@/data/api';

import type {TestUser} from '../harness';

/** Creates a league whose first season has not started. */
export function createLeague(organizer: TestUser, divisionCount = 1) {
  return organizer.api.post<League>('/leagues', {
    name: 'Thursday Ladder',
    gameType: 'pool',
    divisionCount,
    startDate: dayjs().subtract(1, 'day').format('YYYY-MM-DD'),
    endDate: dayjs().add(30, 'day').format('YYYY-MM-DD'),
  });
}

/** Creates and starts a league whose top division has `players`, in this order. */
export async function createRunningLeague(
  organizer: TestUser,
  players: TestUser[],
  divisionCount = 1,
) {
  const league = await createLeague(organizer, divisionCount);
  for (const {id} of players) {
    await organizer.api.put(`/leagues/${league.id}/entrants/${id}`, {
      division: 1,
    });
  }
  const {seasons} = await organizer.api.get<LeagueConsole>(
    `/leagues/${league.id}/console`,
  );
  for (const {season} of seasons) {
    await organizer.api.post(`/seasons/${season.id}/start`);
  }
  return league;
}
