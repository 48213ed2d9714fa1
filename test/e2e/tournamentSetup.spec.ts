import {expect, test} from '../harness';
import {
  getNextStep,
  getSheet,
  pressButton,
  selectTab,
  submitSheet,
} from './consoleSteps';
import {getButton} from './matchSteps';
import {
  createTournament,
  GUEST_NAMES,
  recordResult,
  startTournament,
} from './tournamentSteps';

test('a tournament created from the hub is listed there', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser(), '/organizer');

  await selectTab(page, 'My tournaments');
  await pressButton(page, 'Create tournament');
  await page.getByRole('textbox', {name: 'Name'}).fill('Friday Flyer');
  await pressButton(page, 'Create tournament');
  await page.getByRole('heading', {name: 'Friday Flyer'}).waitFor();
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', {name: /Friday Flyer/})).toBeVisible();
});

test('an edited race length shows in the console', async ({
  createUser,
  openApp,
}) => {
  const organizer = await createUser();
  const {path} = await startTournament(organizer, {guestNames: GUEST_NAMES});
  const page = await openApp(organizer, `${path}/console`);

  await selectTab(page, 'Setup');
  await pressButton(page, /Edit tournament/);
  await pressButton(page, 'Increase: Race to');
  await pressButton(page, 'Save');

  await expect(
    page.getByRole('button', {name: /Edit tournament/}),
  ).toContainText('Race to 6');
});

test('a prize added after the finish names its winner', async ({
  createUser,
  openApp,
}) => {
  const organizer = await createUser();
  const {path, matches} = await startTournament(organizer, {
    guestNames: ['Ada', 'Ben'],
  });
  await recordResult(organizer, matches[0], [1, 5]);
  await organizer.api.post(`${path}/finish`);
  const page = await openApp(organizer, `${path}/console`);

  await pressButton(getNextStep(page), 'Prizes');
  await pressButton(page, 'Add a prize');
  await getSheet(page).getByRole('textbox').fill('A new cue');
  await submitSheet(page, 'Save');

  await expect(page.getByRole('button', {name: /A new cue/})).toContainText(
    '1st place · Ben',
  );
});

test('cancelling closes the console', async ({createUser, openApp}) => {
  const organizer = await createUser();
  const page = await openApp(
    organizer,
    `${await createTournament(organizer)}/console`,
  );

  await selectTab(page, 'Setup');
  await pressButton(page, 'Cancel tournament');
  await submitSheet(page, 'Cancel tournament');

  await expect(page.getByText('Matches already played stay')).toBeVisible();
});

test('an edited prize replaces the old one', async ({createUser, openApp}) => {
  const organizer = await createUser();
  const path = await createTournament(organizer);
  await organizer.api.put(`${path}/prizes`, {
    prizes: [{place: 1, description: 'A new cue'}],
  });
  const page = await openApp(organizer, `${path}/console`);

  await selectTab(page, 'Setup');
  await pressButton(page, /A new cue/);
  await pressButton(page, 'Increase: Place');
  await getSheet(page).getByRole('textbox').fill('A box of chalk');
  await submitSheet(page, 'Save');

  await expect(getButton(page, /place$/)).toContainText([
    'A box of chalk2nd place',
  ]);
});
