import type {Page} from '@playwright/test';

import type {CaseKind, ModerationAction, ModerationQueue} from '@/data/api';

import {
  buildStateShots,
  defineShots,
  type Shot,
  type TestUser,
} from '../harness';

async function findCase(user: TestUser, kind: CaseKind, index = 0) {
  const queue = await user.api.get<ModerationQueue>(
    `/moderation/cases?kind=${kind}`,
  );
  return queue.items[index];
}

function pressButton(page: Page, name: string) {
  return page
    .getByRole('button', {name: new RegExp(`^${name}`)})
    .last()
    .click();
}

function buildCaseShot(kind: CaseKind, index = 0): Shot {
  return {
    user: 'max',
    isFullHeight: true,
    path: async user =>
      `/moderation/cases/${(await findCase(user, kind, index)).id}?kind=${kind}`,
  };
}

function buildDecisionShot(
  kind: CaseKind,
  action?: ModerationAction,
  index = 0,
): Shot {
  return {
    ...buildCaseShot(kind, index),
    isFullHeight: false,
    async prepare({page, messages}) {
      await pressButton(page, messages.moderation.case.decide);
      if (action) {
        await pressButton(page, messages.moderationActions[action].label);
        await page
          .getByRole('textbox', {name: messages.moderation.reason.label})
          .waitFor();
      }
    },
  };
}

function buildCityShot(action: 'edit_city' | 'merge_city'): Shot {
  return {
    user: 'max',
    path: '/moderation/cities',
    async prepare({page, messages}) {
      await page.getByRole('button', {name: 'Leds'}).click();
      await pressButton(page, messages.moderationActions[action].label);
      if (action === 'merge_city') {
        await page.getByRole('radio', {name: 'Leeds'}).click();
      }
    },
  };
}

async function getRecordPath(user: TestUser) {
  const {parties} = await findCase(user, 'system_report');
  return `/moderation/players/${parties[0].id}`;
}

async function getMatchPath(user: TestUser) {
  return `/matches/${(await findCase(user, 'report')).match.id}`;
}

async function selectMatches({page, messages}) {
  await pressButton(page, messages.moderation.record.select);
  const checkboxes = page.getByRole('checkbox');
  await checkboxes.nth(1).click();
  await checkboxes.nth(2).click();
}

/** Other shots need the seeded cases, so the response is replaced instead of deciding them. */
async function showEmptyQueue({page}: {page: Page}) {
  const emptyQueue: ModerationQueue = {
    items: [],
    nextCursor: null,
    counts: [],
  };
  await page.route(
    url => url.pathname === '/moderation/cases',
    route =>
      route.fulfill({
        json: emptyQueue,
        headers: {'Access-Control-Allow-Origin': '*'},
      }),
  );
  await page.reload();
}

const queue = {user: 'max', path: '/moderation'};
const cities = {user: 'max', path: '/moderation/cities'};
const auditLog = {user: 'max', path: '/moderation/audit-log'};
const record = {user: 'max', path: getRecordPath};

defineShots('moderation', {
  queue,
  ...buildStateShots('queue', queue),
  'queue-empty': {...queue, prepare: showEmptyQueue},
  restricted: {path: '/moderation'},
  dispute: buildCaseShot('dispute'),
  'match-report': buildCaseShot('report'),
  'player-report': buildCaseShot('report', 1),
  'system-report': buildCaseShot('system_report'),
  'held-match': buildCaseShot('held_match'),
  club: buildCaseShot('club'),
  league: buildCaseShot('league'),
  tournament: buildCaseShot('tournament'),
  ...buildStateShots('case', buildCaseShot('dispute')),
  'case-gone': {
    user: 'max',
    path: `/moderation/cases/${crypto.randomUUID()}?kind=club`,
  },
  'decision-menu': buildDecisionShot('dispute'),
  'decision-void': buildDecisionShot('report', 'void_match'),
  'decision-void-several': buildDecisionShot('system_report', 'void_match'),
  'decision-warn': buildDecisionShot('report', 'warn', 1),
  'decision-reassign': buildDecisionShot('league', 'reassign_event'),
  record,
  ...buildStateShots('record', record),
  'record-selection': {...record, prepare: selectMatches},
  'record-void': {
    ...record,
    async prepare(context) {
      await selectMatches(context);
      await pressButton(
        context.page,
        context.messages.moderationActions.void_match.label,
      );
    },
  },
  match: {user: 'max', path: getMatchPath, isFullHeight: true},
  cities,
  ...buildStateShots('cities', cities),
  'city-edit': buildCityShot('edit_city'),
  'city-merge': buildCityShot('merge_city'),
  'audit-log': auditLog,
  ...buildStateShots('audit-log', auditLog),
});

defineShots('reputation', {
  clean: {path: '/reputation'},
  penalized: {user: 'marcus', path: '/reputation', isFullHeight: true},
  suspended: {user: 'sam', path: '/reputation', isFullHeight: true},
  loading: {path: '/reputation', state: 'loading'},
  error: {path: '/reputation', state: 'error'},
  offline: {path: '/reputation', state: 'offline'},
});
