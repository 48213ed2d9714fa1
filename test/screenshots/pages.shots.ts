import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';

import type {Bracket} from '@/data/api';

import {PROJECT_ROOT} from '../../scripts/lib/settings';
import {
  API_URL,
  createTestUser,
  createUniqueName,
  expect,
  signInTestUser,
  test,
} from '../harness';
import {enablePublicPage, startGuestTournament} from '../harness/publicPages';

const TV = {width: 1920, height: 1080};
const PHONE = {width: 390, height: 844};
const VARIANTS = [
  {name: 'tv', viewport: TV, colorScheme: 'dark', language: 'en'},
  {name: 'tv-ru', viewport: TV, colorScheme: 'dark', language: 'ru'},
  {name: 'dark', viewport: PHONE, colorScheme: 'dark', language: 'en'},
  {name: 'light', viewport: PHONE, colorScheme: 'light', language: 'en'},
  {
    name: 'narrow-ru',
    viewport: {width: 320, height: 640},
    colorScheme: 'light',
    language: 'ru',
  },
] as const;

const FIRST_NAMES = [
  'Mira',
  'Tom',
  'Ivan',
  'Ana',
  'Joe',
  'Lena',
  'Rui',
  'Priya',
  'Дмитрий',
];
const LAST_NAMES = [
  'Holt',
  'Reyes',
  'Orlov',
  'Petrov',
  'Marsh',
  'Park',
  'Featherstone-Wright',
];

/** Plays up to `resultCount` matches, and finishes the tournament if that is all of them. */
async function createTournamentPage(
  format: string,
  entrantCount: number,
  resultCount: number,
) {
  const organizer = await createTestUser({city: createUniqueName('Town')});
  const {api} = organizer;
  const names = Array.from(
    {length: entrantCount},
    (_item, index) =>
      `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`,
  );
  const {id} = await startGuestTournament(organizer, names, {format});
  await api.put(`/tournaments/${id}/tables`, {
    tableCount: 3,
    autoAssignTables: true,
  });
  for (let index = 0; index <= resultCount; index++) {
    const {matches} = await api.get<Bracket>(`/tournaments/${id}/bracket`);
    const match = matches.find(({status}) => status === 'called');
    if (!match) {
      await api.post(`/tournaments/${id}/finish`);
      break;
    }
    const [framesA, framesB] = index % 3 ? [5, index % 5] : [index % 4, 5];
    await (index < resultCount
      ? api.put(`/tournament-matches/${match.id}/result`, {framesA, framesB})
      : api.put(`/tournament-matches/${match.id}/running-score`, {
          framesA: 3,
          framesB: 2,
        }));
  }
  return enablePublicPage(organizer, id);
}

async function createLeaguePage() {
  const organizer = await signInTestUser('olga@cueline.test');
  const {items} = await organizer.api.get<{items: {id: string}[]}>(
    '/leagues?gameType=pool',
  );
  return enablePublicPage(organizer, items[0].id, 'league');
}

const PAGES: Record<string, () => Promise<string> | string> = {
  terms: () => `${API_URL}/terms`,
  privacy: () => `${API_URL}/privacy`,
  accountDeletion: () => `${API_URL}/account-deletion`,
  revoked: () => `${API_URL}/p/revoked`,
  smallBracket: () => createTournamentPage('double_elim', 8, 6),
  bracket: () => createTournamentPage('double_elim', 14, 9),
  largeBracket: () => createTournamentPage('single_elim', 40, 12),
  finishedBracket: () => createTournamentPage('single_elim', 8, 7),
  roundRobin: () => createTournamentPage('round_robin', 8, 13),
  league: createLeaguePage,
};

for (const [name, getUrl] of Object.entries(PAGES)) {
  test(`pages/${name}`, async ({page}) => {
    const url = await getUrl();
    for (const {viewport, colorScheme, language, ...variant} of VARIANTS) {
      await page.setViewportSize(viewport);
      await page.emulateMedia({colorScheme});
      await page.goto(`${url}?lang=${language}`);
      await page.evaluate(() => document.fonts.ready);
      await page.screenshot({
        path: path.join(
          PROJECT_ROOT,
          'screenshots/pages',
          `${name}.${variant.name}.png`,
        ),
        fullPage: true,
      });
      if (language === 'en') {
        const {violations} = await new AxeBuilder({page})
          .withTags(['wcag2a', 'wcag2aa'])
          .setLegacyMode()
          .analyze();
        expect
          .soft(
            violations.map(({id}) => id),
            variant.name,
          )
          .toEqual([]);
      }
    }
  });
}
