import type {
  Bracket,
  Tournament,
  TournamentMatch,
  TournamentRequest,
} from '@/data/api';

import type {TestUser} from '../harness';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Match 1 is Ann against Dee, match 2 is Ben against Cal, and match 3 is the final. */
export const GUEST_NAMES = ['Ann', 'Ben', 'Cal', 'Dee'];

export const EMPTY_FINAL = 'Match 3: Winner of 1; Winner of 2';

interface TournamentOptions extends Partial<TournamentRequest> {
  /** Registered in this order. With equal ratings, that is the seed order. */
  players?: TestUser[];
  guestNames?: string[];
}

/** Creates a tournament that is taking entries, and returns its path in the API and the app. */
export async function createTournament(
  organizer: TestUser,
  {players = [], guestNames = [], ...settings}: TournamentOptions = {},
) {
  const {id} = await organizer.api.post<Tournament>('/tournaments', {
    name: 'Saturday Open',
    gameType: 'pool',
    format: 'single_elim',
    scope: 'local',
    maxEntrants: 16,
    raceTo: 5,
    startsAt: new Date(Date.now() + DAY_MS).toISOString(),
    ...settings,
  });
  const path = `/tournaments/${id}`;
  for (const player of players) {
    await player.api.post(`${path}/entries`);
  }
  for (const name of guestNames) {
    await organizer.api.post(`${path}/guests`, {name});
  }
  return path;
}

export async function startTournament(
  organizer: TestUser,
  options: TournamentOptions,
) {
  const path = await createTournament(organizer, options);
  await organizer.api.post(`${path}/start`, {});
  const {matches} = await organizer.api.get<Bracket>(`${path}/bracket`);
  return {path, matches};
}

export function recordResult(
  organizer: TestUser,
  match: TournamentMatch,
  [framesA, framesB]: [number, number],
) {
  return organizer.api.put(`/tournament-matches/${match.id}/result`, {
    framesA,
    framesB,
  });
}
