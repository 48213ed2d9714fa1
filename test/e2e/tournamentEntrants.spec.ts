import type {TournamentEntryPage} from '@/data/api';

import {expect, test, type TestUser} from '../harness';
import {
  chooseOption,
  getSheet,
  pressButton,
  selectTab,
  submitSheet,
} from './consoleSteps';
import {createConfirmedMatch, getButton} from './matchSteps';
import {
  createTournament,
  GUEST_NAMES,
  startTournament,
} from './tournamentSteps';

async function listEntries(organizer: TestUser, path: string) {
  return (await organizer.api.get<TournamentEntryPage>(`${path}/entries`))
    .items;
}

test('an entrant moved to seed 1 pushes the others down', async ({
  createUser,
  openApp,
}) => {
  const organizer = await createUser();
  const path = await createTournament(organizer, {guestNames: GUEST_NAMES});
  const page = await openApp(organizer, `${path}/console`);

  await selectTab(page, 'Seeds');
  await pressButton(page, /^3.*Cal/);
  await chooseOption(page, '1');

  await expect
    .poll(async () =>
      (await listEntries(organizer, path)).map(entry => entry.displayName),
    )
    .toEqual(['Cal', 'Ann', 'Ben', 'Dee']);
});

test('a shuffle shows the seeds that the server stored', async ({
  createUser,
  openApp,
}) => {
  const organizer = await createUser();
  const path = await createTournament(organizer, {guestNames: GUEST_NAMES});
  const page = await openApp(organizer, `${path}/console`);

  await selectTab(page, 'Seeds');
  await pressButton(page, 'Shuffle');
  await expect(getButton(page, 'By rating')).toBeEnabled();

  for (const {seed, displayName} of await listEntries(organizer, path)) {
    await expect(getButton(page, `${seed} ${displayName}`)).toBeVisible();
  }
});

test('seeding by rating replaces a manual order', async ({
  createUser,
  openApp,
}) => {
  const [organizer, loser, winner] = await Promise.all([
    createUser(),
    createUser(),
    createUser(),
  ]);
  await createConfirmedMatch(winner, loser);
  const path = await createTournament(organizer, {players: [loser, winner]});
  const entryIds = (await listEntries(organizer, path)).map(({id}) => id);
  await organizer.api.put(`${path}/seeds`, {entryIds: entryIds.reverse()});
  const page = await openApp(organizer, `${path}/console`);

  await selectTab(page, 'Seeds');
  await pressButton(page, 'By rating');
  await submitSheet(page, 'By rating');

  await expect(getButton(page, `1 ${winner.displayName}`)).toBeVisible();
});

test('a removed entrant frees a spot', async ({createUser, openApp}) => {
  const organizer = await createUser();
  const path = await createTournament(organizer, {guestNames: GUEST_NAMES});
  const page = await openApp(organizer, `${path}/console`);

  await pressButton(page, /^Ben/);
  await pressButton(getSheet(page), 'Remove from tournament');
  await submitSheet(page, 'Remove from tournament');

  await expect(page.getByText('Entrants 3/16')).toBeVisible();
  await expect(getButton(page, /^Ben/)).toBeHidden();
});

test('removing the absent is offered once a player has checked in, not for a guest', async ({
  createUser,
  openApp,
}) => {
  const [organizer, ...players] = await Promise.all([
    createUser(),
    createUser(),
    createUser(),
  ]);
  const path = await createTournament(organizer, {
    players,
    guestNames: ['Ann'],
  });
  const page = await openApp(organizer, `${path}/console`);
  await expect(getButton(page, /^Ann/)).toBeVisible();
  await expect(getButton(page, 'Remove absent players')).toBeHidden();

  await page.getByRole('checkbox', {name: players[0].displayName}).click();

  await expect(getButton(page, 'Remove absent players')).toBeVisible();
});

test('an entrant who is brought back is no longer marked withdrawn', async ({
  createUser,
  openApp,
}) => {
  const organizer = await createUser();
  const {path} = await startTournament(organizer, {
    format: 'double_elim',
    guestNames: GUEST_NAMES,
  });
  const [entry] = await listEntries(organizer, path);
  await organizer.api.delete(`${path}/entries/${entry.id}`);
  const page = await openApp(organizer, `${path}/console`);

  await selectTab(page, 'Entrants');
  await pressButton(page, /^Ann.*Withdrawn/);
  await pressButton(getSheet(page), 'Bring back');
  await submitSheet(page, 'Bring back');

  await expect(getButton(page, /^Ann Guest$/)).toBeVisible();
});
