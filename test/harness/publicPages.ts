import type {Bracket, PublicLink, Tournament} from '@/data/api';

import type {TestUser} from './users';

/** Starts a tournament whose entrants are guests, in seed order. */
export async function startGuestTournament(
  {api}: TestUser,
  guestNames: string[],
  overrides: object = {},
) {
  const {id} = await api.post<Tournament>('/tournaments', {
    name: 'Winter Open',
    gameType: 'pool',
    format: 'single_elim',
    scope: 'local',
    maxEntrants: 128,
    startsAt: new Date(Date.now() + 3_600_000).toISOString(),
    ...overrides,
  });
  for (const name of guestNames) {
    await api.post(`/tournaments/${id}/guests`, {name});
  }
  const {matches} = await api.post<Bracket>(`/tournaments/${id}/bracket`);
  await api.post(`/tournaments/${id}/start`);
  return {id, matches};
}

export function buildPublicLinkPath(eventId: string, eventType = 'tournament') {
  return `/public-link?eventType=${eventType}&eventId=${eventId}`;
}

/** Returns the address of the page. */
export async function enablePublicPage(
  {api}: TestUser,
  eventId: string,
  eventType?: string,
) {
  const path = buildPublicLinkPath(eventId, eventType);
  return (await api.put<PublicLink>(path)).url as string;
}
