import type {TournamentEntryPage} from '@/data/api';

import {expect, goOffline, test} from '../harness';
import {getButton, waitUntilStored} from './matchSteps';
import {
  createTournament,
  EMPTY_FINAL,
  GUEST_NAMES,
  recordResult,
  startTournament,
} from './tournamentSteps';

test('"Find me" scrolls to a match at the bottom of the bracket', async ({
  createUser,
  openApp,
}) => {
  const [organizer, player] = await Promise.all([createUser(), createUser()]);
  const guestNames = Array.from(
    {length: 16},
    (_item, index) => `Guest ${index}`,
  );
  const path = await createTournament(organizer, {
    maxEntrants: 32,
    players: [player],
    guestNames,
  });
  const {items} = await organizer.api.get<TournamentEntryPage>(
    `${path}/entries`,
  );
  const [ownEntryId, ...entryIds] = items.map(({id}) => id);
  entryIds.splice(5, 0, ownEntryId);
  await organizer.api.put(`${path}/seeds`, {entryIds});
  await organizer.api.post(`${path}/start`, {});
  const page = await openApp(player, path);

  await getButton(page, 'Find me').click();

  await expect(
    getButton(page, new RegExp(`${player.displayName};.*Ready to play`)),
  ).toBeInViewport({ratio: 1});
});

test('a swipe shows the next round', async ({createUser, openApp}) => {
  const organizer = await createUser();
  const {path} = await startTournament(organizer, {
    guestNames: [...GUEST_NAMES, 'Eve'],
  });
  const page = await openApp(organizer, path);
  const {x, y} = await getButton(page, 'Match 5:').boundingBox();

  await page.mouse.move(x + 100, y - 20);
  await page.mouse.down();
  await page.mouse.move(x - 100, y - 20, {steps: 8});
  await page.mouse.up();

  await expect(
    page.getByRole('heading', {name: 'Final', exact: true}),
  ).toBeVisible();
});

test('a round-robin table names the tie-break', async ({
  createUser,
  openApp,
}) => {
  const organizer = await createUser();
  const {path, matches} = await startTournament(organizer, {
    format: 'round_robin',
    guestNames: GUEST_NAMES,
  });
  const page = await openApp(organizer, path);
  await expect(getButton(page, '1st, Ann')).toBeVisible();

  await recordResult(organizer, matches[0], [5, 4]);
  await recordResult(organizer, matches[1], [5, 0]);

  await expect(
    getButton(page, /^1st, Ben, won 1.*Tie-break: frame difference/),
  ).toBeVisible();
});

test('a visited bracket opens offline and is marked stale', async ({
  createUser,
  openApp,
}) => {
  const organizer = await createUser();
  const {path} = await startTournament(organizer, {guestNames: GUEST_NAMES});
  const page = await openApp(organizer, path);
  await waitUntilStored(page, 'getBracket', 'getTournament(');

  await goOffline(page);
  await page.reload();

  await expect(getButton(page, EMPTY_FINAL)).toBeVisible();
  await expect(
    page.getByRole('status').getByText('Offline · last synced'),
  ).toBeVisible();
});
