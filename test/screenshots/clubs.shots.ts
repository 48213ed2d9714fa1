import type {ClubPage} from '@/data/api';

import {
  buildStateShots,
  createTestUser,
  createUniqueName,
  defineShots,
  type TestUser,
} from '../harness';

const DENIED = {location: {status: 'denied'}} as const;

function findClubPath(name: string) {
  return async ({api}: TestUser) => {
    const {items} = await api.get<ClubPage>(`/clubs?query=${name}`);
    return `/clubs/${items[0].id}`;
  };
}

defineShots('clubs', {
  nearby: {path: '/clubs'},
  denied: {path: '/clubs', device: DENIED},
  empty: {
    path: '/clubs',
    device: DENIED,
    user: () => createTestUser({city: createUniqueName('Town')}),
  },
  loading: {path: '/clubs', state: 'loading'},
  error: {path: '/clubs', state: 'error'},
  offline: {path: '/clubs', state: 'offline'},
  suspended: {path: '/clubs', user: 'sam'},
  detail: {path: findClubPath('Northern')},
  detailWithoutEvents: {path: findClubPath('Morley')},
  detailPending: {path: findClubPath('Corner')},
  ...buildStateShots('detail', {path: findClubPath('Northern')}),
  suggestionSuspended: {path: '/clubs/new', user: 'sam'},
  suggestion: {path: '/clubs/new'},
  suggestionInvalid: {
    path: '/clubs/new',
    async prepare({page, messages: {clubs}}) {
      await page.getByRole('textbox', {name: clubs.suggest.tables}).fill('500');
      await page.getByRole('button', {name: clubs.suggest.submit}).click();
    },
  },
  picker: {
    path: '/record',
    prepare: ({page, messages}) =>
      page.getByRole('button', {name: messages.clubs.picker.title}).click(),
  },
});
