import type {Page, WebSocketRoute} from '@playwright/test';

import type {Tournament, TournamentEntryPage} from '@/data/api';

import {API_URL, expect, getDeviceState, goOffline, test} from '../harness';
import {addFrames, getButton, waitUntilStored} from './matchSteps';
import {
  createTournament,
  recordResult,
  startTournament,
} from './tournamentSteps';

const UPDATE_DEADLINE = {timeout: 5000};

/** Match 1 is Ann against Dee, match 2 is Ben against Cal, and match 3 is the final. */
const GUEST_NAMES = ['Ann', 'Ben', 'Cal', 'Dee'];

const EMPTY_FINAL = 'Match 3: Winner of 1; Winner of 2';
const FINAL_WITH_ANN = 'Match 3: Ann; Winner of 2';

/** Resolves when the server has acknowledged that `page` joined a room. */
function waitUntilJoined(page: Page) {
  return new Promise<void>(resolve =>
    page.on('websocket', socket =>
      socket.on('framereceived', ({payload}) => {
        if (String(payload).includes('"joined":true')) {
          resolve();
        }
      }),
    ),
  );
}

/** Proxies the sockets of `page`, so that a test can drop them while HTTP keeps working. */
async function interceptSockets(page: Page) {
  const sockets: WebSocketRoute[] = [];
  let isBlocked = false;
  await page.routeWebSocket(
    url => url.host === new URL(API_URL).host,
    async socket => {
      if (isBlocked) {
        await socket.close();
      } else {
        socket.connectToServer();
        sockets.push(socket);
      }
    },
  );
  return {
    async dropSockets() {
      isBlocked = true;
      await Promise.all(sockets.map(socket => socket.close()));
    },
    allowSockets() {
      isBlocked = false;
    },
  };
}

test('acceptance 9: a result advances the winner on both devices', async ({
  createUser,
  createDevice,
}) => {
  const [organizer, viewer] = await Promise.all([createUser(), createUser()]);
  const {path, matches} = await startTournament(organizer, {
    guestNames: GUEST_NAMES,
  });
  const pages = [await createDevice(organizer), await createDevice(viewer)];
  for (const page of pages) {
    await Promise.all([waitUntilJoined(page), page.goto(path)]);
    await expect(getButton(page, EMPTY_FINAL)).toBeVisible();
  }

  await recordResult(organizer, matches[0], [5, 2]);

  await Promise.all(
    pages.map(page =>
      expect(getButton(page, FINAL_WITH_ANN)).toBeVisible(UPDATE_DEADLINE),
    ),
  );
});

test('acceptance 9: a result entered while the socket was down appears on reconnection', async ({
  createUser,
  createDevice,
}) => {
  const [organizer, viewer] = await Promise.all([createUser(), createUser()]);
  const {path, matches} = await startTournament(organizer, {
    guestNames: GUEST_NAMES,
  });
  const page = await createDevice(viewer);
  const {dropSockets, allowSockets} = await interceptSockets(page);
  await Promise.all([waitUntilJoined(page), page.goto(path)]);
  await expect(getButton(page, EMPTY_FINAL)).toBeVisible();

  await dropSockets();
  await recordResult(organizer, matches[0], [5, 2]);
  allowSockets();

  await expect(getButton(page, FINAL_WITH_ANN)).toBeVisible(UPDATE_DEADLINE);
  await recordResult(organizer, matches[1], [1, 5]);
  await expect(getButton(page, 'Match 3: Ann; Cal')).toBeVisible(
    UPDATE_DEADLINE,
  );
});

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

test('a viewer sees the running score of a player on a table', async ({
  createUser,
  openApp,
}) => {
  const [organizer, ann, ben] = await Promise.all(
    ['Olive', 'Ann', 'Ben'].map(displayName => createUser({displayName})),
  );
  const {path} = await startTournament(organizer, {players: [ann, ben]});
  await organizer.api.put(`${path}/tables`, {
    tableCount: 1,
    autoAssignTables: true,
  });
  const viewerPage = await openApp(organizer, path);
  const playerPage = await openApp(ben, path);

  await expect(playerPage.getByText('You’re on table 1')).toBeVisible();
  await getButton(playerPage, 'Score live').click();
  await getButton(playerPage, 'Start match').click();
  await getButton(playerPage, 'Frame to Ben').click();

  await expect(
    getButton(viewerPage, 'Match 1: Ann 0; Ben 1. Live · table 1'),
  ).toBeVisible();
});

test('a result recorded from the next match advances the bracket once confirmed', async ({
  createUser,
  openApp,
}) => {
  const [organizer, ann, ben] = await Promise.all(
    ['Olive', 'Ann', 'Ben'].map(displayName => createUser({displayName})),
  );
  const {path} = await startTournament(organizer, {players: [ann, ben]});
  const annPage = await openApp(ann, path);
  const benPage = await openApp(ben, path);

  await getButton(annPage, 'Record result').click();
  await addFrames(annPage, ann, 5);
  await getButton(annPage, 'Send to Ben').click();
  await getButton(benPage, 'View result').click();
  await getButton(benPage, /^Confirm/).click();
  await getButton(benPage, 'Back').click();

  await expect(
    getButton(benPage, 'Match 1: Ann 5, won; Ben 0. Finished'),
  ).toBeVisible();
});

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
    page.getByRole('status').getByText(/Offline · last synced/),
  ).toBeVisible();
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
