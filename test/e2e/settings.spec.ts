import {readFile} from 'node:fs/promises';

import type {Account, NotificationSettings} from '@/data/api';

import {
  API_URL,
  expect,
  failRequests,
  getDeviceState,
  goOffline,
  test,
} from '../harness';
import {createConfirmedMatch} from './matchSteps';

test('the chosen theme survives a restart', async ({createUser, openApp}) => {
  const page = await openApp(await createUser(), '/settings', {
    colorScheme: 'light',
  });
  const title = page.getByRole('heading', {name: 'Settings'});
  await page.getByRole('tab', {name: 'Dark'}).click();
  await expect(title).toHaveCSS('color', 'rgb(255, 255, 255)');

  await page.reload();

  await expect(title).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('choosing Russian translates the screen and the account', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp(user, '/settings');
  await page.getByRole('button', {name: /Language/}).click();

  await page.getByRole('radio', {name: 'Русский'}).click();

  await expect(page.getByRole('heading', {name: 'Настройки'})).toBeVisible();
  await expect
    .poll(() => user.api.get<Account>('/me'))
    .toMatchObject({language: 'ru'});
});

test('two notification switches in quick succession are both saved', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp(user, '/settings');

  await page.getByRole('switch', {name: /Invites/}).click();
  await page.getByRole('switch', {name: /Followers/}).click();

  await expect
    .poll(() => user.api.get<NotificationSettings>('/me/notification-settings'))
    .toMatchObject({invites: false, followers: false, results: true});
});

test('a notification switch moves back when saving fails', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser(), '/settings');
  const invitesSwitch = page.getByRole('switch', {name: /Invites/});
  await invitesSwitch.waitFor();
  await failRequests(page, '**/me/notification-settings');

  await invitesSwitch.click();

  await expect(page.getByRole('alert')).toBeVisible();
  await expect(invitesSwitch).toBeChecked();
});

test('a new name shows in Settings', async ({createUser, openApp}) => {
  const page = await openApp(await createUser(), '/settings');
  await page.getByRole('button', {name: /Edit your name/}).click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Zoë Hart');

  await page.getByRole('button', {name: 'Save'}).click();

  await expect(
    page.getByRole('button', {name: /Zoë Hart Edit your name/}),
  ).toBeVisible();
});

test('a picked photo is uploaded and displayed', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser(), '/settings/profile');
  await page.getByRole('button', {name: 'Add a photo'}).click();
  const buffer = await page.screenshot();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Choose from library'}).click();
  const photoResponse = page.waitForResponse('**/photos/*.jpg');

  await (
    await fileChooser
  ).setFiles({name: 'me.png', mimeType: 'image/png', buffer});

  expect((await photoResponse).ok()).toBe(true);
  await expect(page.getByRole('button', {name: 'Change photo'})).toBeVisible();
});

test('the export is shared as a JSON file', async ({createUser, openApp}) => {
  const user = await createUser();
  const page = await openApp(user, '/settings');
  const download = page.waitForEvent('download');

  await page.getByRole('button', {name: /Export my data/}).click();

  const text = await readFile(await (await download).path(), 'utf8');
  expect(JSON.parse(text).account.email).toBe(user.email);
});

test('signing out erases the tokens', async ({createUser, openApp}) => {
  const page = await openApp(await createUser(), '/settings');
  await page.getByRole('button', {name: /Sign out/}).click();

  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();

  await expect(
    page.getByRole('button', {name: 'Send me a code'}),
  ).toBeVisible();
  expect((await getDeviceState(page)).tokens).toBeNull();
});

test('signing out warns about an unsent match', async ({
  createUser,
  openApp,
}) => {
  const [user, opponent] = [await createUser(), await createUser()];
  const page = await openApp(
    user,
    `/record?opponentId=${opponent.id}&framesWon=5&framesLost=3`,
  );
  await page.route(`${API_URL}/matches`, route => route.abort());
  await page.getByRole('button', {name: /^Send to/}).click();
  await page.getByRole('alert').waitFor();
  await page.goto('/settings');

  await page.getByRole('button', {name: /Sign out/}).click();

  await expect(page.getByRole('dialog')).toContainText(
    '1 match hasn’t been sent yet',
  );
});

test('signing out warns about an unfinished scoreboard', async ({
  createUser,
  openApp,
}) => {
  const [user, opponent] = [await createUser(), await createUser()];
  const page = await openApp(user, `/live?opponentId=${opponent.id}`);
  await page.getByRole('button', {name: opponent.displayName}).waitFor();
  await page.getByRole('button', {name: 'Start match'}).click();
  await page
    .getByRole('button', {name: `Frame to ${user.displayName}`})
    .click();
  await page.goto('/settings');

  await page.getByRole('button', {name: /Sign out/}).click();

  await expect(page.getByRole('dialog')).toContainText(
    'Its score will be lost',
  );
});

test('a deletion request signs out and shows "Deleted player" to the opponent', async ({
  createUser,
  openApp,
}) => {
  const [user, opponent] = [await createUser(), await createUser()];
  await createConfirmedMatch(user, opponent);
  const opponentPage = await openApp(opponent, '/matches');
  const page = await openApp(user, '/settings');
  await page.getByRole('button', {name: 'Request data deletion'}).click();

  await page.getByRole('button', {name: 'Delete my account'}).click();

  await expect(page.getByRole('alert')).toContainText(
    'Your data will be erased on',
  );
  await expect(page.getByRole('textbox', {name: 'E-mail'})).toBeEmpty();
  await expect(
    opponentPage.getByRole('button', {name: /Deleted player/}),
  ).toBeVisible();
});

test('a deletion request without a connection keeps the session', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser(), '/settings');
  await page.getByRole('button', {name: 'Request data deletion'}).click();
  await goOffline(page);

  await page.getByRole('button', {name: 'Delete my account'}).click();

  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  expect((await getDeviceState(page)).tokens).not.toBeNull();
});
