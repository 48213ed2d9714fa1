import {createConfirmedMatch, getButton, reportMatch} from '../e2e/matchSteps';
import {
  buildStateShots,
  createTestUser,
  defineShots,
  goOffline,
  goOnline,
  type TestUser,
} from '../harness';

const LONG_NAME = 'Aleksandra Konstantinopolskaya';

function createPlayer(displayName = 'Ruth Adler') {
  return createTestUser({displayName, city: 'Whitby'});
}

async function getMatchPath(user: TestUser, status: string) {
  const {items} = await user.api.get(`/matches?status=${status}`);
  return `/matches/${items[0].id}`;
}

async function getRecordPath(user: TestUser) {
  const {items} = await user.api.get('/players/opponents');
  return `/record?opponentId=${items[0].id}&gameType=pool&framesWon=5&framesLost=3`;
}

async function createResultToConfirm(user: TestUser) {
  const match = await reportMatch(await createPlayer('Owen Price'), user);
  return `/matches/${match.id}/confirm`;
}

/** Saves a match offline against a player who has since blocked `user`. */
async function queueMatch({page, user, messages}) {
  const opponent = await createPlayer('Owen Price');
  await createConfirmedMatch(user, opponent);
  await page.goto(await getRecordPath(user));
  await page.getByText(messages.recordMatch.stakes.headToHead).waitFor();
  await goOffline(page);
  await getButton(page, messages.recordMatch.saveOffline).click();
  await opponent.api.put(`/players/${user.id}/block`);
}

async function openRefusedMatch(context) {
  await queueMatch(context);
  await goOnline(context.page);
  await getButton(
    context.page,
    context.messages.offlineQueue.needsAttention,
  ).click();
}

defineShots('recordMatch', {
  full: {path: getRecordPath},
  empty: {
    path: '/record',
    user: 'nina',
    prepare: ({page, messages}) =>
      getButton(page, messages.recordMatch.send).click(),
  },
  offline: {path: getRecordPath, state: 'offline'},
  suspended: {path: '/record', user: 'sam'},
  unrated: {
    user: () =>
      createTestUser({
        displayName: LONG_NAME,
        accountAgeHours: 1,
        city: 'Whitby',
      }),
    path: async () =>
      `/record?opponentId=${(await createPlayer()).id}&framesWon=12&framesLost=17`,
  },
  opponents: {
    path: '/record',
    prepare: ({page, messages}) =>
      getButton(page, messages.common.choosePlayer).first().click(),
  },
  fixtures: {
    path: '/record',
    prepare: ({page, messages}) =>
      getButton(page, messages.recordMatch.fixture.label).click(),
  },
  duplicate: {
    user: createPlayer,
    async path(user) {
      const opponent = await createPlayer('Owen Price');
      await reportMatch(opponent, user);
      return `/record?opponentId=${opponent.id}&framesWon=3&framesLost=5`;
    },
    prepare: ({page, messages}) =>
      getButton(
        page,
        messages.recordMatch.sendTo.replace('{{name}}', 'Owen'),
      ).click(),
  },
  refused: {
    user: createPlayer,
    path: '/',
    async prepare(context) {
      await openRefusedMatch(context);
      await getButton(context.page, context.messages.offlineQueue.edit).click();
    },
  },
});

defineShots('confirmResult', {
  full: {user: createPlayer, path: createResultToConfirm},
  dispute: {
    user: createPlayer,
    path: createResultToConfirm,
    prepare: ({page, messages}) =>
      page
        .getByRole('button', {name: messages.matches.dispute, exact: true})
        .click(),
  },
  ...buildStateShots('full', {user: createPlayer, path: createResultToConfirm}),
  answered: {
    path: async user => `${await getMatchPath(user, 'confirmed')}/confirm`,
  },
});

defineShots('matchHistory', {
  full: {path: '/matches'},
  empty: {path: '/matches', user: 'nina'},
  noResults: {path: '/matches?status=voided', user: 'nina'},
  loading: {path: '/matches', state: 'loading'},
  error: {path: '/matches', state: 'error'},
  offline: {path: '/matches', state: 'offline'},
  suspended: {path: '/matches', user: 'sam'},
  queued: {user: createPlayer, path: '/', prepare: queueMatch},
  refused: {user: createPlayer, path: '/', prepare: openRefusedMatch},
});

defineShots('matchDetail', {
  confirmed: {
    path: user => getMatchPath(user, 'confirmed'),
    isFullHeight: true,
  },
  scheduled: {path: user => getMatchPath(user, 'scheduled')},
  pending: {
    user: createPlayer,
    path: async user =>
      `/matches/${(await reportMatch(user, await createPlayer(LONG_NAME))).id}`,
    isFullHeight: true,
  },
  disputed: {
    user: createPlayer,
    async path(user) {
      const match = await reportMatch(await createPlayer('Owen Price'), user);
      await user.api.post(`/matches/${match.id}/dispute`, {
        reason: 'We stopped at 4–3 when the club closed.',
      });
      return `/matches/${match.id}`;
    },
    isFullHeight: true,
  },
  loading: {path: user => getMatchPath(user, 'confirmed'), state: 'loading'},
  error: {path: user => getMatchPath(user, 'confirmed'), state: 'error'},
  suspended: {path: user => getMatchPath(user, 'confirmed'), user: 'sam'},
  offline: {path: user => getMatchPath(user, 'confirmed'), state: 'offline'},
});
