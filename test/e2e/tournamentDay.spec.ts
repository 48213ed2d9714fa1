import type {Page} from '@playwright/test';

import {expect, test, type TestUser} from '../harness';
import {
  addGuest,
  chooseOption,
  finishTournament,
  getMatch,
  getNextStep,
  getSheet,
  openEntrant,
  playRemainingMatches,
  pressButton,
  saveScore,
  saveWalkover,
  selectTab,
  startFromDraft,
  submitSheet,
} from './consoleSteps';
import {createTournament} from './tournamentSteps';

const EVENT_TIMEOUT_MS = 360_000;

/** Names that sort in seed order: "Player A" is seed 1. */
function getSeedName(seed: number) {
  return `Player ${String.fromCharCode(64 + seed)}`;
}

function createPlayers(createUser, playerCount: number): Promise<TestUser[]> {
  return Promise.all(
    Array.from({length: playerCount}, (_item, index) =>
      createUser({displayName: getSeedName(index + 1)}),
    ),
  );
}

function selectFirstByName(names: string[]) {
  return [...names].sort()[0];
}

async function drawBracket(page: Page) {
  await selectTab(page, 'Bracket');
  await pressButton(page, 'Make the draw');
}

function openSeedMatch(page: Page, ...seeds: number[]) {
  return getMatch(page, ...seeds.map(getSeedName)).click();
}

async function enterWin(page: Page, seeds: number[], winnerSeed: number) {
  await openSeedMatch(page, ...seeds);
  await saveScore(page, getSeedName(winnerSeed));
}

test('acceptance 8: 6 entrants get 8 slots, byes for seeds 1 and 2, and a loser drops', async ({
  createUser,
  openApp,
}) => {
  const organizer = await createUser();
  const players = await createPlayers(createUser, 6);
  const path = await createTournament(organizer, {
    players,
    format: 'double_elim',
  });
  const page = await openApp(organizer, `${path}/console`);

  await drawBracket(page);

  await expect(page.getByText('8 slots · 2 byes')).toBeVisible();
  await expect(getMatch(page, 'Player A; Bye')).toBeVisible();
  await expect(getMatch(page, 'Player B; Bye')).toBeVisible();

  await startFromDraft(page);
  await enterWin(page, [4, 5], 4);
  await selectTab(page, 'Bracket');
  await page.getByRole('radio', {name: 'Losers'}).click();

  await expect(getMatch(page, 'Loser of 8; Player E')).toBeVisible();
});

test('23 players, two no-shows, one who leaves and a late correction end with a champion', async ({
  createUser,
  openApp,
}) => {
  test.setTimeout(EVENT_TIMEOUT_MS);
  const organizer = await createUser();
  const players = await createPlayers(createUser, 23);
  const page = await openApp(organizer, '/tournaments/new');

  await test.step('create, draw and start', async () => {
    await page.getByRole('textbox', {name: 'Name'}).fill('Saturday Open');
    await page.getByRole('radio', {name: /Double elimination/}).click();
    await page.getByRole('radio', {name: '32'}).click();
    await pressButton(page, 'Create tournament');
    await page.waitForURL(/\/console$/);
    const path = new URL(page.url()).pathname.replace('/console', '');
    for (const player of players) {
      await player.api.post(`${path}/entries`);
    }
    await expect(page.getByText('Entrants 23/32')).toBeVisible();
    await drawBracket(page);
    await expect(page.getByText('32 slots · 9 byes')).toBeVisible();
    await startFromDraft(page);
  });

  await test.step('seeds 23 and 22 do not come', async () => {
    await openSeedMatch(page, 10, 23);
    await saveWalkover(page, 'Player W is absent');
    for (const name of ['Player W', 'Player V']) {
      await openEntrant(page, name);
      await pressButton(getSheet(page), /Withdraw from tournament/);
      await submitSheet(page, 'Withdraw from tournament');
    }
    await selectTab(page, 'Matches');
  });

  await test.step('a wrong winner is entered, and plays two more rounds', async () => {
    await enterWin(page, [16, 17], 17);
    await enterWin(page, [1, 17], 17);
    await enterWin(page, [8, 9], 8);
    await enterWin(page, [17, 8], 8);
  });

  await test.step('seed 3 wins a match and leaves', async () => {
    await enterWin(page, [14, 19], 14);
    await enterWin(page, [3, 14], 3);
    await openEntrant(page, 'Player C');
    await pressButton(getSheet(page), /Withdraw from tournament/);
    await submitSheet(page, 'Withdraw from tournament');
  });

  await test.step('the correction resets only the dependent matches', async () => {
    await openEntrant(page, 'Player P');
    await getMatch(getSheet(page), 'Player P', 'Player Q').click();
    await chooseOption(page, 'Player P wins 5–2');
    await pressButton(getSheet(page), /^Save/);
    await expect(getSheet(page)).toContainText('2 later matches will be reset');
    await submitSheet(page, 'Confirm change');
    await selectTab(page, 'Matches');
    await expect(getMatch(page, 'Player A; Player P')).toBeVisible();
  });

  const resultCount = await playRemainingMatches(page, selectFirstByName);
  await finishTournament(page);

  // 44 matches, less 4 results that stand and 2 walkovers for each of 3 players.
  expect(resultCount).toBe(34);
  await expect(getNextStep(page)).toContainText('Champion: Player A');
});

test('12 entrants, 2 of them guests, play to the end on 3 tables', async ({
  createUser,
  openApp,
}) => {
  test.setTimeout(EVENT_TIMEOUT_MS);
  const organizer = await createUser();
  const players = await createPlayers(createUser, 11);
  const startsAt = new Date(Date.now() + 600_000).toISOString();
  const path = await createTournament(organizer, {players, startsAt});
  const page = await openApp(organizer, `${path}/console`, {
    viewport: {width: 390, height: 1300},
  });

  await test.step('check-in leaves 10 players and 2 guests', async () => {
    await pressButton(getNextStep(page), 'Open');
    for (const {displayName} of players.slice(0, 10)) {
      await page
        .getByRole('checkbox', {name: `Check in ${displayName}`})
        .click();
    }
    await addGuest(page, 'Guest One');
    await addGuest(page, 'Guest Two');
    await expect(getNextStep(page)).toContainText('12 of 13 are here');
    await pressButton(getNextStep(page), 'Remove');
    await expect(getSheet(page)).toContainText('Player K');
    await submitSheet(page, 'Remove absent players');
  });

  await test.step('draw, start and call the first matches', async () => {
    await pressButton(getNextStep(page), 'Draw');
    await startFromDraft(page);
    await pressButton(page, 'Set up tables');
    await getSheet(page)
      .getByRole('button', {name: 'Increase: Number of tables'})
      .click({clickCount: 3});
    await submitSheet(page, 'Save');
    await expect(getNextStep(page)).toContainText('3 tables are free');
  });

  const resultCount = await playRemainingMatches(page, selectFirstByName);
  await finishTournament(page);

  expect(resultCount).toBe(11);
  await expect(getNextStep(page)).toContainText('Champion: Guest One');
});
