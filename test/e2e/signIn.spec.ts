import {randomUUID} from 'node:crypto';

import type {Page} from '@playwright/test';
import dayjs from 'dayjs';

import {
  anonymousApi,
  expect,
  goOffline,
  pickDateTime,
  test,
  waitForSignInCode,
} from '../harness';

function createEmail() {
  return `${randomUUID()}@cueline.test`;
}

async function submitEmail(page: Page, email: string) {
  await page.getByRole('textbox', {name: 'E-mail'}).fill(email);
  await page.getByRole('button', {name: 'Send me a code'}).click();
}

function fillCode(page: Page, code: string) {
  return page.getByRole('textbox', {name: 'Code'}).fill(code);
}

async function verifyEmail(page: Page, email: string) {
  await submitEmail(page, email);
  await fillCode(page, await waitForSignInCode(email));
}

async function fillProfile(page: Page, {age, city}) {
  await page.getByRole('textbox', {name: 'Name'}).fill('Alex Novak');
  await page.getByRole('textbox', {name: 'City'}).fill(city);
  await page.getByRole('button', {name: 'Date of birth'}).click();
  await pickDateTime(page, dayjs().subtract(age, 'year').format('YYYY-MM-DD'));
  await page.getByRole('checkbox', {name: 'I accept the terms'}).click();
}

function submitProfile(page: Page) {
  return page.getByRole('button', {name: 'Start playing'}).click();
}

test('acceptance 1: a 15-year-old is refused with the age message', async ({
  openApp,
  city,
}) => {
  const page = await openApp(null);
  await verifyEmail(page, createEmail());
  await fillProfile(page, {age: 15, city});

  await submitProfile(page);

  await expect(page.getByRole('alert')).toHaveText('You must be 16 or older.');
  await expect(page.getByRole('textbox', {name: 'Name'})).toHaveValue(
    'Alex Novak',
  );
});

test('signing up in a new city leads to Home', async ({openApp, city}) => {
  const page = await openApp(null);
  await verifyEmail(page, createEmail());
  await fillProfile(page, {age: 30, city});

  await submitProfile(page);

  await expect(page.getByText('Record your first match')).toBeVisible();
});

test('an existing city is suggested from its first letters', async ({
  createUser,
  openApp,
  city,
}) => {
  await createUser();
  const page = await openApp(null);
  await verifyEmail(page, createEmail());
  const cityField = page.getByRole('textbox', {name: 'City'});

  await cityField.fill(city.slice(0, -2).toLowerCase());
  await page.getByRole('button', {name: city}).click();

  await expect(cityField).toHaveValue(city);
});

test('a link opened while signed out continues after sign-in', async ({
  createUser,
  openApp,
}) => {
  const player = await createUser();
  const page = await openApp(null, '/achievements');

  await verifyEmail(page, player.email);

  await expect(page.getByRole('heading', {name: 'Achievements'})).toBeVisible();
});

test('the right code is accepted after a wrong one', async ({
  createUser,
  openApp,
}) => {
  const player = await createUser();
  const page = await openApp(null);
  await submitEmail(page, player.email);
  const code = await waitForSignInCode(player.email);
  await fillCode(page, code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');

  await fillCode(page, code);

  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
});

test('an unreachable server keeps the address and shows a toast', async ({
  openApp,
}) => {
  const email = createEmail();
  const page = await openApp(null);
  await page.getByRole('textbox', {name: 'E-mail'}).waitFor();
  await goOffline(page);

  await submitEmail(page, email);

  await expect(page.getByRole('alert')).toContainText(/try again/i);
  await expect(page.getByRole('textbox', {name: 'E-mail'})).toHaveValue(email);
});

test('too many code requests keep the address and show a toast', async ({
  openApp,
}) => {
  const email = createEmail();
  for (let index = 0; index < 5; index++) {
    await anonymousApi.post('/auth/code', {email});
  }
  const page = await openApp(null);

  await submitEmail(page, email);

  await expect(page.getByRole('alert')).toContainText('Too many');
  await expect(page.getByRole('textbox', {name: 'E-mail'})).toHaveValue(email);
});
