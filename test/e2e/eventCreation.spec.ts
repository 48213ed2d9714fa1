import type {Page} from '@playwright/test';

import type {LeagueSummaryPage, TournamentListItemPage} from '@/data/api';

import {API_URL, expect, test} from '../harness';
import {pressButton, selectTab} from './consoleSteps';

/** Lets the next POST to `path` reach the server, and drops its response. */
async function dropNextResponse(page: Page, path: string) {
  await page.route(
    `${API_URL}${path}`,
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
}

async function submitAndLoseResponse(
  page: Page,
  path: string,
  buttonName: string,
) {
  await dropNextResponse(page, path);
  await pressButton(page, buttonName);
  await page
    .getByRole('alert')
    .getByText(/Can’t reach Cueline/)
    .click();
}

test('a league edited after a lost response is created once, with the edits', async ({
  createUser,
  openApp,
}) => {
  const organizer = await createUser();
  const page = await openApp(organizer, '/leagues/new');
  const nameField = page.getByRole('textbox', {name: 'League name'});
  await nameField.fill('Town Ladder');
  await submitAndLoseResponse(page, '/leagues', 'Create league');

  await nameField.fill('City Ladder');
  await selectTab(page, 'Snooker');
  await pressButton(page, 'Increase: Divisions');
  await pressButton(page, 'Decrease: Players going up');
  await pressButton(page, 'Create league');

  await expect(page.getByText('League created')).toBeVisible();
  const {items} =
    await organizer.api.get<LeagueSummaryPage>('/leagues/organized');
  expect(items).toMatchObject([
    {
      group: {name: 'City Ladder', gameType: 'snooker', divisionCount: 2},
      season: {promoteCount: 1},
    },
  ]);
});

test('a tournament edited after a lost response is created once, with the edits', async ({
  createUser,
  openApp,
}) => {
  const organizer = await createUser();
  const page = await openApp(organizer, '/tournaments/new');
  const nameField = page.getByRole('textbox', {name: 'Name'});
  await nameField.fill('Friday Flyer');
  await submitAndLoseResponse(page, '/tournaments', 'Create tournament');

  await nameField.fill('Saturday Flyer');
  await pressButton(page, 'Create tournament');

  await expect(page.getByText('Tournament created')).toBeVisible();
  const {items} = await organizer.api.get<TournamentListItemPage>(
    '/tournaments/organized',
  );
  expect(items).toMatchObject([{name: 'Saturday Flyer'}]);
});
