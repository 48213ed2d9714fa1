import type {LeagueSummaryPage} from '@/data/api';

import {expect, test} from '../harness';
import {pressButton} from './consoleSteps';
import {
  chooseEntrants,
  createPlayers,
  createRunningLeague,
  getRow,
  pressAndConfirm,
  selectDivision,
} from './leagueSteps';
import {addFrames, chooseOpponent} from './matchSteps';

test("acceptance 7: closing puts the bottom 2 in the lower division's next season", async ({
  createUser,
  openApp,
}) => {
  const [organizer, ...players] = await createPlayers(createUser, 11);
  const league = await createRunningLeague(organizer, players, 2);
  const page = await openApp(organizer, `/leagues/${league.id}/console`);

  await pressAndConfirm(page, 'Close season');

  await selectDivision(page, 'Division 2 · Season 2');
  await expect(page.getByText('· 2 players')).toBeVisible();
  await expect(getRow(page, '1st', players[8])).toBeVisible();
  await expect(getRow(page, '2nd', players[9])).toBeVisible();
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
    await chooseEntrants(page, [b, f]);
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

test('a league ended after its last season opens on the final table', async ({
  createUser,
  openApp,
}) => {
  const [organizer, player] = await createPlayers(createUser, 2);
  const league = await createRunningLeague(organizer, [player]);
  await organizer.api.post(`/seasons/${league.season.id}/close`);
  const page = await openApp(organizer, `/leagues/${league.id}/console`);

  await pressButton(page, 'More');
  await pressAndConfirm(page, 'End league');
  await pressButton(page, 'View as a player');

  await expect(getRow(page, '1st', player)).toBeVisible();
  await expect(page.getByText('Season 1', {exact: true})).toBeVisible();
});
