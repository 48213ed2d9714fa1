import {expect, getDeviceState, goOffline, goOnline, test} from '../harness';
import {
  addFrames,
  chooseOpponent,
  createConfirmedMatch,
  getButton,
  listMatches,
  waitUntilStored,
} from './matchSteps';

const SYNC_LABEL = 'Offline · last synced';

test('acceptance 10: Stats and History open offline, and a match recorded offline syncs', async ({
  createUser,
  openApp,
}) => {
  const [player, opponent] = [await createUser(), await createUser()];
  for (const gameType of ['snooker', 'pool', 'pool']) {
    await createConfirmedMatch(player, opponent, {gameType});
  }
  const page = await openApp(player);
  await waitUntilStored(page, 'getStats', 'listMatches', 'listKnownOpponents');
  await goOffline(page);

  await page.goto('/stats');
  await expect(page.getByText(SYNC_LABEL).last()).toBeVisible();
  await expect(page.getByText('2 wins').first()).toBeVisible();

  await page.goto('/matches');
  await expect(page.getByText(SYNC_LABEL).last()).toBeVisible();
  await expect(getButton(page, /Won ·/)).toHaveCount(3);
  await page.getByRole('radio', {name: 'Snooker'}).click();
  await expect(getButton(page, /Won ·/)).toHaveCount(1);

  await getButton(page, 'Record match').click();
  await chooseOpponent(page, opponent);
  await addFrames(page, player, 2);
  await getButton(page, 'Save and send later').click();
  await expect(getButton(page, /Waiting to send/)).toBeVisible();

  await goOnline(page);
  await expect(getButton(page, /Waiting to be confirmed/)).toBeVisible();
  expect(await listMatches(player)).toHaveLength(4);
});

test('a match is scored offline across a restart and sent once', async ({
  createUser,
  openApp,
}) => {
  const [player, opponent] = [await createUser(), await createUser()];
  const page = await openApp(
    player,
    `/live?opponentId=${opponent.id}&raceTo=2`,
  );
  const ownPanel = getButton(page, `Frame to ${player.displayName}`);
  await expect(getButton(page, opponent.displayName)).toBeVisible();
  await goOffline(page);

  await getButton(page, 'Start match').click();
  await ownPanel.click();
  await getButton(page, `Frame to ${opponent.displayName}`).click();
  expect((await getDeviceState(page)).isKeptAwake).toBe(true);
  await page.reload();
  await ownPanel.click();
  await getButton(page, 'Record result').click();
  await getButton(page, 'Save and send later').click();
  await expect(getButton(page, /Waiting to send/)).toBeVisible();
  await page.reload();
  await expect(getButton(page, /Waiting to send/)).toBeVisible();
  await goOnline(page);

  await expect(getButton(page, /Waiting to be confirmed/)).toBeVisible();
  expect(await listMatches(player)).toMatchObject([{framesA: 2, framesB: 1}]);
});

test('Home leads back to an unfinished scoreboard', async ({
  createUser,
  openApp,
}) => {
  const [player, opponent] = [await createUser(), await createUser()];
  const page = await openApp(player, `/live?opponentId=${opponent.id}`);
  await getButton(page, opponent.displayName).waitFor();
  await getButton(page, 'Start match').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Resume').click();

  await expect(getButton(page, `Frame to ${player.displayName}`)).toBeVisible();
});

test('a refused match is edited and resent', async ({createUser, openApp}) => {
  const [player, blocker, opponent] = [
    await createUser(),
    await createUser(),
    await createUser(),
  ];
  const page = await openApp(
    player,
    `/record?opponentId=${blocker.id}&framesWon=3&framesLost=1`,
  );
  await expect(
    getButton(page, `Add a frame for ${blocker.displayName}`),
  ).toBeVisible();
  await goOffline(page);
  await getButton(page, 'Save and send later').click();
  await blocker.api.put(`/players/${player.id}/block`);
  await goOnline(page);

  await getButton(page, /Needs attention/).click();
  await getButton(page, 'Edit and resend').click();
  await getButton(page, /Change/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: opponent.displayName})
    .click();
  await getButton(page, /^Send to/).click();

  await expect(
    page.getByText(`Waiting for ${opponent.displayName}`),
  ).toBeVisible();
  expect(await listMatches(player)).toMatchObject([
    {playerBId: opponent.id, framesA: 3, framesB: 1},
  ]);
});
