import type {Page, WebSocketRoute} from '@playwright/test';

import {API_URL, expect, test} from '../harness';
import {addFrames, getButton} from './matchSteps';
import {
  EMPTY_FINAL,
  GUEST_NAMES,
  recordResult,
  startTournament,
} from './tournamentSteps';

const UPDATE_DEADLINE = {timeout: 5000};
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
