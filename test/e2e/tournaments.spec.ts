import type {Tournament} from '@/data/api';

import {expect, getDeviceState, test} from '../harness';
import {getButton} from './matchSteps';
import {
  createTournament,
  recordResult,
  startTournament,
} from './tournamentSteps';

test('a player registers from the list, checks in and withdraws', async ({
  createUser,
  openApp,
}) => {
  const [organizer, player] = await Promise.all([createUser(), createUser()]);
  const path = await createTournament(organizer);
  const getOwnEntry = async () =>
    (await player.api.get<Tournament>(path)).myEntry;
  const page = await openApp(player, '/tournaments');

  await getButton(page, 'Saturday Open').click();
  await getButton(page, 'Register').click();
  await expect(getButton(page, 'Withdraw')).toBeVisible();

  await organizer.api.put(`${path}/check-in`, {isOpen: true});
  await getButton(page, 'Check in').click();
  await expect(getButton(page, 'Undo check-in')).toBeVisible();
  expect((await getOwnEntry()).isCheckedIn).toBe(true);

  await getButton(page, 'Withdraw').click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Withdraw'})
    .click();
  await expect(getButton(page, 'Register')).toBeVisible();
  expect(await getOwnEntry()).toBeNull();
});

test('sharing sends a link to the tournament', async ({
  createUser,
  openApp,
}) => {
  const organizer = await createUser();
  const path = await createTournament(organizer);
  const page = await openApp(organizer, path);

  await getButton(page, 'Share').click();

  await expect
    .poll(async () => (await getDeviceState(page)).shares)
    .toMatchObject([{url: `cueline:/${path}`}]);
});

test('a profile lists a finished tournament with its place and prize', async ({
  createUser,
  openApp,
}) => {
  const [organizer, player] = await Promise.all([createUser(), createUser()]);
  const {path, matches} = await startTournament(organizer, {
    players: [player],
    guestNames: ['Ann'],
  });
  await organizer.api.put(`${path}/prizes`, {
    prizes: [{place: 2, description: 'A new cue'}],
  });
  await recordResult(organizer, matches[0], [2, 5]);
  await organizer.api.post(`${path}/finish`);
  const page = await openApp(organizer, `/players/${player.id}`);

  await getButton(page, /Saturday Open.*A new cue.*2nd/).click();

  await expect(getButton(page, '1st: Ann')).toBeVisible();
});

test('"Earlier tournaments" adds the sixth tournament to a profile', async ({
  createUser,
  openApp,
}) => {
  const [organizer, player] = await Promise.all([createUser(), createUser()]);
  for (let number = 1; number <= 6; number++) {
    const {path, matches} = await startTournament(organizer, {
      name: `Cup ${number}`,
      players: [player],
      guestNames: ['Ann'],
    });
    await recordResult(organizer, matches[0], [5, 2]);
    await organizer.api.post(`${path}/finish`);
  }
  const page = await openApp(organizer, `/players/${player.id}`);
  await expect(getButton(page, /^Cup \d/)).toHaveCount(5);

  await getButton(page, 'Earlier tournaments').click();

  await expect(getButton(page, /^Cup \d/)).toHaveCount(6);
});
