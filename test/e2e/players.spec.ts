import {expect, getDeviceState, test} from '../harness';
import {createConfirmedMatch, getButton} from './matchSteps';

test('following a player found by search shows their result on Home', async ({
  createUser,
  openApp,
}) => {
  const player = await createUser({displayName: 'Zoë Hartley'});
  await createConfirmedMatch(
    player,
    await createUser({displayName: 'Tom Reyes'}),
  );
  const page = await openApp(await createUser(), '/players');

  await page.getByRole('searchbox').fill('zoe');
  await expect(getButton(page, 'Follow Tom Reyes')).toBeHidden();
  await getButton(page, 'Follow Zoë Hartley').first().click();
  await page.getByRole('tab', {name: 'Home'}).click();

  await expect(getButton(page, /Zoë Hartley.*Beat Tom/)).toBeVisible();
});

test('a blocked player is hidden until unblocked', async ({
  createUser,
  openApp,
}) => {
  const blocker = await createUser();
  const player = await createUser({displayName: 'Tom Reyes'});
  const page = await openApp(blocker, '/players');

  await getButton(page, /^Tom Reyes/)
    .last()
    .click();
  await getButton(page, 'More').click();
  await getButton(page, /^Block$/).click();
  await getButton(page, 'Block player').click();
  await expect(page.getByText(/You’re the first in/)).toBeVisible();

  await page.goto('/settings/blocked');
  await getButton(page, 'Unblock Tom Reyes').click();
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  expect((await blocker.api.send('GET', `/players/${player.id}`)).status).toBe(
    200,
  );
});

test('the first player of a city can share their profile from the opponent list', async ({
  createUser,
  openApp,
}) => {
  const player = await createUser();
  const page = await openApp(player, '/record');

  await page.getByRole('button', {name: 'Choose opponent'}).click();
  await page.getByRole('button', {name: 'Share profile'}).click();

  await expect
    .poll(async () => (await getDeviceState(page)).shares)
    .toMatchObject([{url: `cueline://players/${player.id}`}]);
});
