import type {Page} from '@playwright/test';
import dayjs from 'dayjs';

import type {LeagueSummaryPage} from '@/data/api';

import {
  expect,
  getDeviceState,
  goOffline,
  pickDateTime,
  test,
  type TestUser,
} from '../harness';
import {createRunningLeague} from './leagueSteps';
import {
  addFrames,
  chooseOpponent,
  reportMatch,
  waitUntilStored,
} from './matchSteps';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true}).click();
}

/** Presses the button `name`, then the one of the same name in the sheet that it opens. */
async function pressAndConfirm(page: Page, name: string) {
  await pressButton(page, name);
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', {name, exact: true}).click();
  await expect(sheet).toBeHidden();
}

function selectDivision(page: Page, label: string) {
  return page.getByRole('radio', {name: label, exact: true}).click();
}

function getRow(page: Page, position: string, player: TestUser) {
  const name = new RegExp(`^${position}, ${player.displayName},`);
  return page.getByRole('button', {name});
}

function createPlayers(createUser, playerCount: number): Promise<TestUser[]> {
  return Promise.all(Array.from({length: playerCount}, () => createUser()));
}

test('acceptance 6: from position 15, Challenge shows on 5 but not on 4 or 26', async ({
  createUser,
  openApp,
}) => {
  const players = await createPlayers(createUser, 26);
  const league = await createRunningLeague(players[0], players);
  const viewport = {width: 390, height: 2400};

  const page = await openApp(players[14], `/leagues/${league.id}`, {viewport});

  const getChallenge = (position: number) =>
    page.getByRole('button', {
      name: `Challenge ${players[position - 1].displayName}`,
    });
  await expect(getRow(page, '15th', players[14])).toBeVisible();
  await expect(getRow(page, '4th', players[3])).toBeVisible();
  await expect(getRow(page, '26th', players[25])).toBeVisible();
  await expect(getChallenge(5)).toBeVisible();
  await expect(getChallenge(4)).toHaveCount(0);
  await expect(getChallenge(26)).toHaveCount(0);
});

test("acceptance 7: closing puts the bottom 2 in the lower division's next season", async ({
  createUser,
  openApp,
}) => {
  const [organizer, ...players] = await createPlayers(createUser, 11);
  const league = await createRunningLeague(organizer, players, 2);
  const page = await openApp(organizer, `/leagues/${league.id}/console`);

  await pressAndConfirm(page, 'Close season');

  await selectDivision(page, 'Division 2 · Season 2');
  await expect(page.getByText(/· 2 players/)).toBeVisible();
  await expect(getRow(page, '1st', players[8])).toBeVisible();
  await expect(getRow(page, '2nd', players[9])).toBeVisible();
});

test("a spectator's table updates without a refresh", async ({
  createUser,
  openApp,
}) => {
  const [spectator, loser, winner] = await createPlayers(createUser, 3);
  const league = await createRunningLeague(loser, [loser, winner]);
  const match = await reportMatch(winner, loser, {
    leagueSeasonId: league.season.id,
  });
  const page = await openApp(spectator, `/leagues/${league.id}`);
  await expect(getRow(page, '2nd', winner)).toBeVisible();

  await loser.api.post(`/matches/${match.id}/confirm`);

  await expect(getRow(page, '1st', winner)).toHaveAccessibleName(/points 3/);
});

test('a player joins from the Leagues tab and challenges an entrant', async ({
  createUser,
  openApp,
}) => {
  const [entrant, newcomer] = await createPlayers(createUser, 2);
  const league = await createRunningLeague(entrant, [entrant]);
  const page = await openApp(newcomer, '/leagues');

  await pressButton(page, /Thursday Ladder/);
  await pressButton(page, 'Join league');
  await pressButton(page, `Challenge ${entrant.displayName}`);
  await pressButton(page, 'Send challenge');

  await expect
    .poll(() => entrant.api.get('/invites'))
    .toMatchObject({items: [{leagueSeasonId: league.season.id}]});
});

test('a visited table opens after an offline restart, marked as stale', async ({
  createUser,
  openApp,
}) => {
  const player = await createUser();
  const league = await createRunningLeague(player, [player]);
  const page = await openApp(player, `/leagues/${league.id}`);
  await expect(getRow(page, '1st', player)).toBeVisible();
  await waitUntilStored(page, 'challengeablePlayerIds');

  await goOffline(page);
  await page.reload();

  await expect(getRow(page, '1st', player)).toBeVisible();
  await expect(page.getByText(/Offline · last synced/).last()).toBeVisible();
});

test('an organizer changes the last day of a season', async ({
  createUser,
  openApp,
}) => {
  const organizer = await createUser();
  const league = await createRunningLeague(organizer, []);
  const lastDay = dayjs().add(45, 'day');
  const page = await openApp(organizer, `/leagues/${league.id}/console`);

  await pressButton(page, 'Dates and rules');
  await pressButton(page, /^Last day/);
  await pickDateTime(page, lastDay.format('YYYY-MM-DD'));
  await pressButton(page, 'Save');

  await expect(page.getByText(`– ${lastDay.format('D MMM')}`)).toBeVisible();
});

test('an organizer adds a division and moves a player to it', async ({
  createUser,
  openApp,
}) => {
  const [organizer, player] = await createPlayers(createUser, 2);
  const league = await createRunningLeague(organizer, [player]);
  const page = await openApp(organizer, `/leagues/${league.id}/console`);

  await pressButton(page, 'More');
  await pressButton(page, 'Edit league');
  await pressButton(page, 'Increase: Divisions');
  await pressButton(page, 'Save');
  await pressButton(page, `Move or remove ${player.displayName}`);
  await pressAndConfirm(page, 'Move to Division 2');

  await expect(page.getByText('No players yet')).toBeVisible();
  await selectDivision(page, 'Division 2');
  await expect(getRow(page, '1st', player)).toBeVisible();
});

test('an organizer runs three divisions for two seasons through the screens', async ({
  createUser,
  openApp,
}) => {
  test.slow();
  const [organizer, ...players] = await createPlayers(createUser, 7);
  const [a, b, c, d, e, f] = players;
  const divisions = ['Division 1', 'Division 2', 'Division 3'];
  const page = await openApp(organizer, '/organizer');
  const playerPage = await openApp(f, '/leagues');

  async function runInEveryDivision(action: string) {
    for (const division of divisions) {
      await selectDivision(page, division);
      await pressAndConfirm(page, action);
    }
  }

  await test.step('create the league', async () => {
    await pressButton(page, 'Create league');
    await page.getByRole('textbox', {name: 'League name'}).fill('Town Ladder');
    await pressButton(page, 'Increase: Divisions');
    await pressButton(page, 'Increase: Divisions');
    await pressButton(page, 'Decrease: Players going up');
    await pressButton(page, 'Decrease: Players going down');
    await pressButton(page, 'Create league');
  });

  await test.step('add two players to each division', async () => {
    for (const [index, division] of divisions.entries()) {
      await selectDivision(page, division);
      await pressButton(page, 'Add players');
      for (const [count, player] of players
        .slice(index * 2, index * 2 + 2)
        .entries()) {
        await pressButton(page, `Add ${player.displayName}`);
        await expect(
          page.getByRole('dialog').getByText(division, {exact: true}),
        ).toHaveCount(count + 1);
      }
      await page
        .getByRole('dialog')
        .getByRole('button', {name: 'Close'})
        .click();
    }
  });

  await test.step("season 1: a player's report is approved", async () => {
    await runInEveryDivision('Start season');
    // A result cannot be approved against an added player who has not taken part.
    const {items} = await e.api.get<LeagueSummaryPage>('/leagues');
    await e.api.post(`/leagues/${items[0].id}/join`);
    await pressButton(playerPage, /Town Ladder.*Division 3/);
    await pressButton(playerPage, 'More');
    await pressButton(playerPage, 'Record result');
    await chooseOpponent(playerPage, e);
    await addFrames(playerPage, f, 1);
    await pressButton(playerPage, /^Send to/);
    await pressAndConfirm(page, 'Approve');
    await expect(getRow(page, '1st', f)).toBeVisible();
    await runInEveryDivision('Close season');
  });

  await test.step("season 2: the organizer's entry is confirmed", async () => {
    await runInEveryDivision('Start season');
    await selectDivision(page, 'Division 2');
    await pressButton(page, 'Enter result');
    for (const player of [b, f]) {
      await page
        .getByRole('button', {name: /^Choose player/})
        .first()
        .click();
      await page
        .getByRole('dialog')
        .getByRole('button', {name: player.displayName})
        .click();
    }
    await addFrames(page, b, 1);
    await pressButton(page, 'Send for confirmation');
    await expect(page.getByText('Pending', {exact: true})).toBeVisible();
    await playerPage.goto('/');
    await pressButton(playerPage, 'Confirm');
    await expect(getRow(page, '1st', b)).toHaveAccessibleName(/points 3/);
    await runInEveryDivision('Close season');
  });

  await test.step('season 3 has the expected divisions', async () => {
    const expectedDivisions = [
      [b, a],
      [c, d],
      [f, e],
    ];
    for (const [index, [first, second]] of expectedDivisions.entries()) {
      await selectDivision(page, divisions[index]);
      await expect(
        page.getByText(`${divisions[index]} · Season 3`),
      ).toBeVisible();
      await expect(getRow(page, '1st', first)).toBeVisible();
      await expect(getRow(page, '2nd', second)).toBeVisible();
    }
  });
});

test('a league is shared with a link into the app', async ({
  createUser,
  openApp,
}) => {
  const league = await createRunningLeague(await createUser(), []);
  const page = await openApp(await createUser(), `/leagues/${league.id}`);

  await pressButton(page, 'More');
  await pressButton(page, 'Share league');

  await expect
    .poll(async () => (await getDeviceState(page)).shares)
    .toMatchObject([{url: `cueline://leagues/${league.id}`}]);
});
