import {expect, getDeviceState, test} from '../harness';
import {
  buildPublicLinkPath,
  enablePublicPage,
  startGuestTournament,
} from '../harness/publicPages';
import {createRunningLeague} from './leagueSteps';

const GUEST_NAMES = ['Ann Lee', 'Bob Ray', 'Cat Fox', 'Dan Orr'];
const TV = {width: 1920, height: 1080};

test('a result appears within 5 seconds without a reload', async ({
  createUser,
  page,
}) => {
  const organizer = await createUser();
  const {id, matches} = await startGuestTournament(organizer, GUEST_NAMES);
  await page.goto(await enablePublicPage(organizer, id));
  const final = page
    .getByRole('main')
    .getByRole('article')
    .filter({hasText: 'Match 3'});
  await expect(final).toContainText('Winner of 1');

  await organizer.api.put(`/tournament-matches/${matches[0].id}/result`, {
    framesA: 2,
    framesB: 5,
  });

  await expect(final).toContainText('Dan Orr', {timeout: 5000});
});

test('a name that contains HTML stays text, also after an update', async ({
  createUser,
  page,
}) => {
  const name = '<img src=x> & <b>Ann</b>';
  const organizer = await createUser();
  const {id, matches} = await startGuestTournament(organizer, [
    name,
    'Bob Ray',
  ]);
  await page.goto(await enablePublicPage(organizer, id));
  const bracket = page.getByRole('main');
  await expect(bracket).toContainText(name);

  await organizer.api.put(`/tournament-matches/${matches[0].id}/result`, {
    framesA: 5,
    framesB: 2,
  });

  await expect(bracket.locator('.winner')).toContainText(name);
});

test('an open page turns into a 404 when its link is revoked', async ({
  createUser,
  page,
}) => {
  const organizer = await createUser();
  const {id} = await startGuestTournament(organizer, GUEST_NAMES);
  const url = await enablePublicPage(organizer, id);
  await page.goto(url);
  const reload = page.waitForResponse(url);

  await organizer.api.delete(buildPublicLinkPath(id));

  expect((await reload).status()).toBe(404);
  await expect(
    page.getByRole('heading', {name: 'This page isn’t available'}),
  ).toBeVisible();
});

test('a TV rotates through a large bracket, and each part fits', async ({
  createUser,
  page,
}) => {
  const organizer = await createUser();
  const names = Array.from(
    {length: 16},
    (_item, index) => `Guest ${index + 1}`,
  );
  const {id} = await startGuestTournament(organizer, names, {
    format: 'double_elim',
  });
  await page.setViewportSize(TV);
  await page.clock.install();
  await page.goto(await enablePublicPage(organizer, id));
  await expect(
    page.getByRole('group', {name: 'Winners bracket'}),
  ).toBeInViewport({ratio: 1});

  await page.clock.fastForward(12_000);

  await expect(
    page.getByRole('group', {name: 'Losers bracket'}),
  ).toBeInViewport({ratio: 1});
});

test('an entrant can share the page as soon as the organizer turns it on', async ({
  createUser,
  openApp,
}) => {
  const [organizer, entrant] = [await createUser(), await createUser()];
  const {id} = await createRunningLeague(organizer, [entrant]);
  const entrantPage = await openApp(entrant, `/leagues/${id}`);
  const organizerPage = await openApp(organizer, `/leagues/${id}/console`);
  await organizerPage.getByRole('button', {name: /Public page/}).click();
  await organizerPage
    .getByRole('button', {name: 'Turn on public page'})
    .click();

  await entrantPage.getByRole('button', {name: /Public page/}).click();
  await entrantPage.getByRole('button', {name: 'Share link'}).click();

  const [{url}] = (await getDeviceState(entrantPage)).shares;
  await entrantPage.goto(url);
  await expect(entrantPage.getByRole('table')).toContainText(
    entrant.displayName,
  );
});

test('the organizer turns the page off in the app', async ({
  createUser,
  openApp,
}) => {
  const organizer = await createUser();
  const {id} = await createRunningLeague(organizer, [await createUser()]);
  const url = await enablePublicPage(organizer, id, 'league');
  const page = await openApp(organizer, `/leagues/${id}/console`);
  await page.getByRole('button', {name: /Public page/}).click();
  await page.getByRole('button', {name: 'Turn off'}).click();

  await page
    .getByRole('dialog', {name: 'Turn off the public page?'})
    .getByRole('button', {name: 'Turn off'})
    .click();

  await expect(
    page.getByRole('button', {name: /Public page Off/}),
  ).toBeVisible();
  expect((await fetch(url)).status).toBe(404);
});
