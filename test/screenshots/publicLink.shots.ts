import dayjs from 'dayjs';

import type {League} from '@/data/api';

import {
  createTestUser,
  createUniqueName,
  defineShots,
  type Shot,
} from '../harness';
import {enablePublicPage} from '../harness/publicPages';

function openLinkSheet(isEnabled: boolean): Shot {
  return {
    user: () => createTestUser({city: createUniqueName('Town')}),
    async path(organizer) {
      const {id} = await organizer.api.post<League>('/leagues', {
        name: 'Thursday Ladder',
        gameType: 'pool',
        divisionCount: 1,
        startDate: dayjs().format('YYYY-MM-DD'),
        endDate: dayjs().add(30, 'day').format('YYYY-MM-DD'),
      });
      if (isEnabled) {
        await enablePublicPage(organizer, id, 'league');
      }
      return `/leagues/${id}/console`;
    },
    prepare: ({page, messages}) =>
      page.getByRole('button', {name: messages.publicLink.title}).click(),
  };
}

defineShots('publicLink', {off: openLinkSheet(false), on: openLinkSheet(true)});
