import type {Club, ClubPage} from '@/data/api';

import {expect, goOffline, test, type TestUser} from '../harness';

// Far from the default position, so that other tests' clubs are not nearby.
const POSITION = {latitude: -33.9, longitude: 18.4};
const LOCATED = {
  device: {location: {status: 'located', coordinates: POSITION}},
} as const;
const DENIED = {device: {location: {status: 'denied'}}} as const;

function createClub(user: TestUser, details: object) {
  return user.api.post<Club>('/dev/clubs', details);
}

test('clubs are sorted by distance, with the position outside every URL', async ({
  createUser,
  createDevice,
}) => {
  const user = await createUser();
  await createClub(user, {name: 'Alpha Hall'});
  await createClub(user, {name: 'Beta Hall', lat: -33.92, lng: 18.4});
  await createClub(user, {name: 'Gamma Hall', lat: -33.903, lng: 18.4});
  const page = await createDevice(user, LOCATED);
  const urls: string[] = [];
  page.on('request', request => urls.push(request.url()));

  await page.goto('/clubs');

  const getTop = async (name: RegExp) =>
    (await page.getByRole('button', {name}).boundingBox()).y;
  const tops = [
    await getTop(/Gamma Hall.*300 m/),
    await getTop(/Beta Hall.*2\.2 km/),
    await getTop(/Alpha Hall/),
  ];
  expect(tops).toEqual([...tops].sort((first, second) => first - second));
  expect(urls.join()).not.toContain('33.9');
});

test('a denied permission falls back to the profile city', async ({
  createUser,
  openApp,
  city,
}) => {
  const user = await createUser();
  await createClub(user, {name: 'Alpha Hall'});

  const page = await openApp(user, '/clubs', DENIED);

  await expect(page.getByRole('heading', {name: `In ${city}`})).toBeVisible();
  await expect(page.getByRole('button', {name: /Alpha Hall/})).toBeVisible();
});

test('a suggestion is pinned at the current position and awaits approval', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp(user, '/clubs', LOCATED);
  await page.getByRole('button', {name: 'Suggest a club'}).first().click();
  await page.getByRole('textbox', {name: 'Club name'}).fill('Corner Pocket');
  await page.getByRole('switch', {name: /I’m at the club now/}).click();

  await page.getByRole('button', {name: 'Send suggestion'}).click();

  await expect(
    page.getByRole('button', {name: /Corner Pocket Awaiting approval/}),
  ).toBeVisible();
  const {items} = await user.api.get<ClubPage>('/clubs');
  expect(items[0].lat).toBe(POSITION.latitude);
});

test('a refused suggestion keeps the form', async ({createUser, openApp}) => {
  const user = await createUser();
  await createClub(user, {name: 'Corner Pocket'});
  const page = await openApp(user, '/clubs/new');
  const nameField = page.getByRole('textbox', {name: 'Club name'});
  await nameField.fill('corner pocket');

  await page.getByRole('button', {name: 'Send suggestion'}).click();

  await expect(page.getByRole('alert')).toContainText('already listed');
  await expect(nameField).toHaveValue('corner pocket');
});

test('a club lists its upcoming tournaments', async ({createUser, openApp}) => {
  const user = await createUser();
  const club = await createClub(user, {name: 'Alpha Hall', tables: 6});
  await user.api.post('/tournaments', {
    name: 'Spring Cup',
    gameType: 'pool',
    format: 'single_elim',
    scope: 'local',
    maxEntrants: 8,
    startsAt: new Date(Date.now() + 86_400_000).toISOString(),
    clubId: club.id,
  });

  const page = await openApp(user, `/clubs/${club.id}`);

  await expect(page.getByText('6 tables')).toBeVisible();
  await expect(page.getByRole('button', {name: /Spring Cup/})).toBeVisible();
});

test('a tournament created from a club starts with that club', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const club = await createClub(user, {name: 'Alpha Hall'});
  const page = await openApp(user, `/clubs/${club.id}`);

  await page.getByRole('button', {name: 'Create tournament'}).click();

  await expect(page.getByRole('button', {name: /Alpha Hall/})).toBeVisible();
});

test('the club picker searches the cached clubs offline', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  await createClub(user, {name: 'Café Cue'});
  await createClub(user, {name: 'Alpha Hall'});
  const page = await openApp(user, '/record');
  await page.getByRole('button', {name: /Choose a club/}).click();
  await page.getByRole('radio', {name: /Alpha Hall/}).waitFor();
  await goOffline(page);

  await page.getByRole('searchbox', {name: 'Club or city'}).fill('cafe');

  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([
    /No club/,
    /Café Cue/,
  ]);
});
