import type {Page} from '@playwright/test';

import type {Invite} from '@/data/api';

import type {TestUser} from '../harness';

const DAY_MS = 24 * 60 * 60 * 1000;
const SOCKET_IO_CONNECT_PACKET = '40';

export function sendInvite(
  sender: TestUser,
  recipient: TestUser,
  fields: object = {},
) {
  return sender.api.post<Invite>('/invites', {
    toId: recipient.id,
    gameType: 'pool',
    proposedAt: new Date(Date.now() + 2 * DAY_MS).toISOString(),
    ...fields,
  });
}

/** Waits for the Socket.IO handshake, after which pushes reach `page`. Call it before `goto`. */
export async function waitForSocket(page: Page) {
  const socket = await page.waitForEvent('websocket', candidate =>
    candidate.url().includes('/socket.io/'),
  );
  await socket.waitForEvent('framereceived', ({payload}) =>
    payload.toString().startsWith(SOCKET_IO_CONNECT_PACKET),
  );
}
