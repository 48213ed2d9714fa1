import {randomUUID} from 'node:crypto';

import {expect, goOffline, test, type TestUser} from '../harness';
import {createLeague} from './leagueSteps';

async function reportWin(winner: TestUser, loser: TestUser) {
  const id = randomUUID();
  await winner.api.post('/matches', {
    id,
    gameType: 'pool',
    opponentId: loser.id,
    framesWon: 5,
    framesLost: 3,
  });
  return id;
}

async function playMatch(winner: TestUser, loser: TestUser) {
  await loser.api.post(`/matches/${await reportWin(winner, loser)}/confirm`);
}

test.describe('Home', () => {
  test('confirming a result in place updates the rating', async ({
    createUser,
    openApp,
  }) => {
    const [player, opponent] = [await createUser(), await createUser()];
    await reportWin(opponent, player);
    const page = await openApp(player);

    await page.getByRole('button', {name: 'Confirm', exact: true}).click();

    await expect(page.getByRole('button', {name: /^Pool 1180/})).toBeVisible();
  });

  test('accepting an invite in place schedules the match', async ({
    createUser,
    openApp,
  }) => {
    const [player, opponent] = [await createUser(), await createUser()];
    await opponent.api.post('/invites', {
      toId: player.id,
      gameType: 'snooker',
      proposedAt: new Date(Date.now() + 86_400_000).toISOString(),
    });
    const page = await openApp(player);

    await page.getByRole('button', {name: 'Accept'}).click();

    await expect(
      page.getByRole('button', {name: `${opponent.displayName} Tomorrow`}),
    ).toBeVisible();
  });

  test('an entrant whose season has not started is not prompted to find a league', async ({
    createUser,
    openApp,
  }) => {
    const player = await createUser();
    const league = await createLeague(player);
    const page = await openApp(player);
    const prompt = page.getByRole('button', {name: 'Find a league'});
    await prompt.waitFor();

    await player.api.put(`/leagues/${league.id}/entrants/${player.id}`, {
      division: 1,
    });

    await expect(prompt).toBeHidden();
  });

  test('a new account is prompted to find a league', async ({
    createUser,
    openApp,
  }) => {
    const page = await openApp(await createUser());

    await page.getByRole('button', {name: 'Find a league'}).click();

    await expect(
      page.getByRole('tab', {name: 'Leagues', selected: true}),
    ).toBeVisible();
  });
});

test.describe('Stats', () => {
  test('each game type has its own record', async ({createUser, openApp}) => {
    const [player, opponent] = [await createUser(), await createUser()];
    await playMatch(player, opponent);
    await playMatch(opponent, player);
    const page = await openApp(player, '/stats');
    await expect(
      page.getByRole('img', {name: 'Form: Win, Loss'}),
    ).toBeVisible();

    await page.getByRole('tab', {name: 'Snooker'}).click();

    await expect(page.getByText('No matches yet.')).toBeVisible();
  });

  test('touching the chart shows the rating at that point', async ({
    createUser,
    openApp,
  }) => {
    const [player, opponent] = [await createUser(), await createUser()];
    await playMatch(player, opponent);
    await playMatch(player, opponent);
    const page = await openApp(player, '/stats');
    const chart = page.getByRole('slider', {name: 'Rating trend'});
    await expect(chart).toHaveAttribute('aria-valuetext', /^1238/);

    await chart.hover();
    await page.mouse.down();

    await expect(chart).toHaveAttribute('aria-valuetext', /^1220/);
  });
});

test.describe('Achievements', () => {
  test('a new badge is revealed once', async ({createUser, openApp}) => {
    const player = await createUser();
    await playMatch(player, await createUser());
    const page = await openApp(player);
    await page.getByRole('button', {name: 'You earned 1 new badge'}).click();
    await expect(page.getByRole('dialog')).toContainText(/First win/i);
    const badge = page.getByRole('group', {name: /First win/i});

    await page.getByRole('button', {name: 'Nice'}).click();
    await expect(badge).not.toContainText('New');
    await page.reload();

    await expect(badge).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('progress opens offline without an earlier visit', async ({
    createUser,
    openApp,
  }) => {
    const player = await createUser();
    await playMatch(player, await createUser());
    const page = await openApp(player);
    const newBadgeRow = page.getByRole('button', {name: 'You earned'});
    await newBadgeRow.waitFor();
    await goOffline(page);

    await newBadgeRow.click();

    await expect(page.getByRole('group', {name: /^10 wins/i})).toContainText(
      '1 of 10',
    );
  });
});
