import type {Page} from '@playwright/test';

import type {TournamentListItemPage} from '@/data/api';

import {
  createTournament,
  recordResult,
  startTournament,
} from '../e2e/tournamentSteps';
import {
  createTestUser,
  defineShots,
  type Shot,
  type TestUser,
} from '../harness';

const GUEST_NAMES = [
  'Maximiliana Featherstonehaugh',
  'Ivan Orlov',
  'Ana Petrov',
  'Joe Marsh',
  'Lena Park',
  'Rui Costa',
];

const createOrganizer = () => createTestUser({city: 'Harrogate'});

async function findSeededId(user: TestUser, name: string) {
  const {items} = await user.api.get<TournamentListItemPage>(
    '/tournaments/organized',
  );
  return items.find(tournament => tournament.name === name).id;
}

function buildSeededShot(name: string, prepare?: Shot['prepare']): Shot {
  return {
    user: 'olga',
    path: async user =>
      `/tournaments/${await findSeededId(user, name)}/console`,
    prepare,
  };
}

function buildOwnShot(
  createPath: (user: TestUser) => Promise<string>,
  prepare?: Shot['prepare'],
): Shot {
  return {
    user: createOrganizer,
    path: async user => `${await createPath(user)}/console`,
    prepare,
  };
}

async function createDraft(user: TestUser) {
  const path = await createTournament(user, {
    guestNames: GUEST_NAMES,
    format: 'double_elim',
  });
  await user.api.post(`${path}/bracket`);
  return path;
}

/** Plays the first two rounds, which leaves the final. */
async function createSemiFinalResults(user: TestUser) {
  const {path, matches} = await startTournament(user, {
    guestNames: GUEST_NAMES,
  });
  for (const match of matches
    .slice(0, -1)
    .filter(({status}) => status !== 'bye')) {
    await recordResult(user, match, [5, 3]);
  }
  return path;
}

function selectTab(page: Page, name: string) {
  return page.getByRole('tab', {name, exact: true}).click();
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name}).last().click();
}

function showTab(tab: string): Shot['prepare'] {
  return ({page, messages}) =>
    selectTab(page, messages.tournamentConsole.tabs[tab]);
}

function openFirstTable(page: Page) {
  return page.getByRole('group').getByRole('button').first().click();
}

const live = buildSeededShot('Winter Open');

defineShots('tournamentConsole', {
  form: {user: 'olga', path: '/tournaments/new', isFullHeight: true},
  formError: {
    user: 'olga',
    path: '/tournaments/new',
    prepare: ({page, messages}) =>
      pressButton(page, messages.tournamentForm.create),
  },
  formLocked: {
    user: 'olga',
    path: async user =>
      `/tournaments/new?tournamentId=${await findSeededId(user, 'Winter Open')}`,
  },
  empty: buildOwnShot(createTournament),
  checkIn: buildSeededShot('Club Night Knockout'),
  absent: buildSeededShot('Club Night Knockout', ({page, messages}) =>
    pressButton(page, messages.tournamentConsole.steps.removeAbsent.action),
  ),
  guest: buildSeededShot('Club Night Knockout', ({page, messages}) =>
    pressButton(page, messages.tournamentConsole.guest.title),
  ),
  seeds: buildSeededShot('Club Night Knockout', showTab('seeds')),
  noDraw: buildSeededShot('Club Night Knockout', showTab('bracket')),
  draft: buildOwnShot(createDraft, showTab('bracket')),
  start: buildOwnShot(createDraft, ({page, messages}) =>
    pressButton(page, messages.tournamentConsole.steps.start.action),
  ),
  matches: {...live, isFullHeight: true},
  bracket: buildSeededShot('Winter Open', showTab('bracket')),
  roundRobin: buildSeededShot('Pyramid Masters', showTab('bracket')),
  result: buildSeededShot('Winter Open', async ({page}) => {
    await openFirstTable(page);
    await page.getByRole('radio').nth(3).click();
  }),
  walkover: buildSeededShot('Winter Open', async ({page, messages}) => {
    await openFirstTable(page);
    await selectTab(page, messages.brackets.status.walkover);
    await page.getByRole('radio').first().click();
  }),
  runningScore: buildSeededShot('Winter Open', async ({page, messages}) => {
    await openFirstTable(page);
    await pressButton(page, messages.tournamentConsole.runningScore.action);
  }),
  table: buildSeededShot('Winter Open', async ({page, messages}) => {
    await openFirstTable(page);
    await pressButton(page, messages.tournamentConsole.tables.action);
  }),
  time: buildSeededShot('Winter Open', async ({page, messages}) => {
    await openFirstTable(page);
    await pressButton(page, messages.tournamentConsole.time.action);
  }),
  tables: buildSeededShot('Winter Open', ({page, messages}) =>
    pressButton(page, messages.tournamentConsole.tables.manual),
  ),
  entrant: buildSeededShot('Winter Open', async ({page, messages}) => {
    await selectTab(page, messages.tournamentConsole.tabs.entrants);
    await pressButton(page, /Mira Holt/);
  }),
  correction: buildOwnShot(createSemiFinalResults, async ({page, messages}) => {
    await selectTab(page, messages.tournamentConsole.tabs.entrants);
    await pressButton(page, /Joe Marsh/);
    await pressButton(page, /Joe Marsh.*Lena Park/);
    await page.getByRole('dialog').getByRole('radio').last().click();
    await page
      .getByRole('dialog')
      .getByRole('button', {name: /Lena Park/})
      .click();
  }),
  setup: buildSeededShot('Winter Open', showTab('setup')),
  finished: buildSeededShot('Northern Cue Classic'),
  prize: buildSeededShot('Northern Cue Classic', async ({page, messages}) => {
    await selectTab(page, messages.tournamentConsole.tabs.setup);
    await pressButton(page, /Mira Holt/);
  }),
  cancelled: buildOwnShot(async user => {
    const path = await createTournament(user);
    await user.api.post(`${path}/cancel`);
    return path;
  }),
  notOrganizer: {
    path: async () =>
      `${await createTournament(await createOrganizer())}/console`,
  },
  loading: {...live, state: 'loading'},
  error: {...live, state: 'error'},
  offline: {...live, state: 'offline'},
});
