import {setTimeout as delay} from 'node:timers/promises';

import type {Invite, PlayerCard} from '@/data/api';

import {sendInvite} from '../e2e/inviteSteps';
import {
  createTestUser,
  createUniqueName,
  defineShots,
  type TestUser,
} from '../harness';

const city = createUniqueName('Port');

function createPlayer(displayName = 'Mira Holt') {
  return createTestUser({displayName, city});
}

function findFormPath(query: string, gameType: string) {
  return async (user: TestUser) => {
    const {items} = await user.api.get<{items: PlayerCard[]}>(
      `/players?query=${query}`,
    );
    return `/invites/new?opponentId=${items[0].id}&gameType=${gameType}`;
  };
}

async function findOpenInvite(user: TestUser, direction: 'toId' | 'fromId') {
  const {items} = await user.api.get<{items: Invite[]}>('/invites');
  return items.find(invite => invite[direction] === user.id);
}

async function findReceivedPath(user: TestUser) {
  return `/invites/${(await findOpenInvite(user, 'toId')).id}`;
}

function createAnsweredPath(action: string) {
  return async (user: TestUser) => {
    const opponent = await createPlayer('Bartholomew Featherstonehaughs');
    const invite = await sendInvite(user, opponent);
    await opponent.api.post(`/invites/${invite.id}/${action}`, {
      proposedAt: invite.expiresAt,
    });
    return `/invites/${invite.id}`;
  };
}

async function createPassedPath(user: TestUser) {
  const proposedAt = new Date(Date.now() + 1500);
  const invite = await sendInvite(await createPlayer('Tom Reyes'), user, {
    proposedAt,
  });
  await delay(proposedAt.getTime() - Date.now());
  return `/invites/${invite.id}`;
}

// Opening the inbox marks it as read, so these shots leave the seeded accounts alone.
async function createPlayerWithInbox() {
  const player = await createPlayer();
  const tom = await createPlayer('Tom Reyes');
  const match = await player.api.post<{id: string}>('/matches', {
    id: crypto.randomUUID(),
    gameType: 'pool',
    opponentId: tom.id,
    framesWon: 5,
    framesLost: 3,
  });
  await tom.api.post(`/matches/${match.id}/confirm`);
  await (
    await createPlayer('Lena Park')
  ).api.put(`/players/${player.id}/follow`);
  await player.api.post('/notifications/read');
  await sendInvite(await createPlayer('Ivan Orlov'), player);
  await tom.api.post(`/invites/${(await sendInvite(player, tom)).id}/accept`);
  return player;
}

defineShots('inviteForm', {
  friendly: {path: findFormPath('tom reyes', 'pool')},
  alreadyOpen: {path: findFormPath('zoe', 'pyramid')},
  counter: {
    path: findReceivedPath,
    prepare: ({page, messages}) =>
      page.getByRole('button', {name: messages.invites.counter}).click(),
  },
  suspended: {path: findFormPath('tom reyes', 'pool'), user: 'sam'},
  offline: {path: findFormPath('tom reyes', 'pool'), state: 'offline'},
  loading: {path: findFormPath('tom reyes', 'pool'), state: 'loading'},
  error: {path: findFormPath('tom reyes', 'pool'), state: 'error'},
});

defineShots('inviteDetail', {
  received: {path: findReceivedPath},
  decline: {
    path: findReceivedPath,
    prepare: ({page, messages}) =>
      page.getByRole('button', {name: messages.invites.decline}).click(),
  },
  sent: {
    path: async user => `/invites/${(await findOpenInvite(user, 'fromId')).id}`,
  },
  accepted: {user: createPlayer, path: createAnsweredPath('accept')},
  declined: {user: createPlayer, path: createAnsweredPath('decline')},
  countered: {user: createPlayer, path: createAnsweredPath('counter')},
  timePassed: {user: createPlayer, path: createPassedPath},
  offline: {path: findReceivedPath, state: 'offline'},
  loading: {path: findReceivedPath, state: 'loading'},
  error: {path: findReceivedPath, state: 'error'},
});

defineShots('inbox', {
  list: {path: '/inbox', user: createPlayerWithInbox},
  denied: {
    path: '/inbox',
    user: createPlayerWithInbox,
    device: {notificationPermission: 'denied'},
  },
  empty: {
    path: '/inbox',
    user: createPlayer,
    device: {notificationPermission: 'undetermined'},
  },
  offline: {path: '/inbox', user: createPlayerWithInbox, state: 'offline'},
  loading: {path: '/inbox', user: createPlayer, state: 'loading'},
  error: {path: '/inbox', user: createPlayer, state: 'error'},
});
