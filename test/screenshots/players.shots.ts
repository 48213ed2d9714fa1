import {
  createTestUser,
  createUniqueName,
  defineShots,
  type TestUser,
} from '../harness';

function findProfilePath(query: string) {
  return async (user: TestUser) => {
    const {items} = await user.api.get<{items: {id: string}[]}>(
      `/players?query=${query}`,
    );
    return `/players/${items[0].id}`;
  };
}

function createOnlyPlayer() {
  return createTestUser({city: createUniqueName('Port')});
}

async function chooseMenuAction({page, messages}, action?: 'report' | 'block') {
  await page.getByRole('button', {name: messages.common.more}).click();
  if (action) {
    await page
      .getByRole('button', {name: messages.players.profile[action]})
      .click();
    await page
      .getByRole('dialog', {name: 'Tom Reyes', exact: true})
      .waitFor({state: 'detached'});
  }
}

const tomProfile = findProfilePath('tom reyes');

defineShots('players', {
  list: {path: '/players'},
  search: {
    path: '/players',
    prepare: ({page}) => page.getByRole('searchbox').fill('ale'),
  },
  noResults: {
    path: '/players',
    prepare: ({page}) => page.getByRole('searchbox').fill('Ronnie'),
  },
  following: {
    path: '/players',
    prepare: ({page, messages}) =>
      page.getByRole('checkbox', {name: messages.players.following}).click(),
  },
  empty: {path: '/players', user: createOnlyPlayer},
  suspended: {path: '/players', user: 'sam'},
  offline: {path: '/players', state: 'offline'},
  loading: {path: '/players', state: 'loading'},
  error: {path: '/players', state: 'error'},
});

defineShots('rankings', {
  city: {path: '/rankings'},
  region: {
    path: '/rankings?gameType=snooker',
    prepare: ({page}) =>
      page.getByRole('radio', {name: 'West Yorkshire'}).click(),
  },
  unranked: {path: '/rankings', user: 'nina'},
  empty: {path: '/rankings', user: createOnlyPlayer},
  suspended: {path: '/rankings', user: 'sam'},
  offline: {path: '/rankings', state: 'offline'},
  loading: {path: '/rankings', state: 'loading'},
  error: {path: '/rankings', state: 'error'},
});

defineShots('playerProfile', {
  top: {path: tomProfile},
  full: {path: findProfilePath('ivan'), isFullHeight: true},
  longName: {path: findProfilePath('alexandria')},
  newPlayer: {path: findProfilePath('nina')},
  own: {path: async user => `/players/${user.id}`},
  menu: {path: tomProfile, prepare: context => chooseMenuAction(context)},
  report: {
    path: tomProfile,
    prepare: context => chooseMenuAction(context, 'report'),
  },
  block: {
    path: tomProfile,
    prepare: context => chooseMenuAction(context, 'block'),
  },
  unavailable: {path: `/players/${crypto.randomUUID()}`},
  suspended: {path: tomProfile, user: 'sam'},
  offline: {path: tomProfile, state: 'offline'},
  loading: {path: tomProfile, state: 'loading'},
  error: {path: tomProfile, state: 'error'},
});

defineShots('blockedPlayers', {
  list: {path: '/settings/blocked'},
  empty: {path: '/settings/blocked', user: 'nina'},
  offline: {path: '/settings/blocked', state: 'offline'},
  loading: {path: '/settings/blocked', state: 'loading'},
  error: {path: '/settings/blocked', state: 'error'},
});
