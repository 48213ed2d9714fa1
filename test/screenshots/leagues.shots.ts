import {randomUUID} from 'node:crypto';

import type {LeagueSummaryPage} from '@/data/api';

import {createRunningLeague} from '../e2e/leagueSteps';
import {reportMatch} from '../e2e/matchSteps';
import {
  buildStateShots,
  createTestUser,
  createUniqueName,
  defineShots,
  type TestUser,
} from '../harness';

const LADDER = 'Leeds Pool Ladder';

/** Returns the deep link of a seeded league, at the user's own division or the top one. */
function linkTo(name: string, suffix = '') {
  return async (user: TestUser) => {
    const {items} = await user.api.get<LeagueSummaryPage>('/leagues');
    return `/leagues/${items.find(({group}) => group.name === name).id}${suffix}`;
  };
}

function pressButton(page, name: string | RegExp) {
  return page.getByRole('button', {name}).last().click();
}

function openDivisionTwo({page, messages}) {
  const name = messages.leagues.division.replace('{{division}}', '2');
  return page.getByRole('radio', {name}).first().click();
}

function createPlayer(displayName: string) {
  return createTestUser({displayName, city: 'Ripon'});
}

/** Returns the console of a new league with one result for each reason against approving it. */
async function createUnapprovableResults(organizer: TestUser) {
  const [owen, priya, callum] = await Promise.all(
    ['Owen Price', 'Priya Nair', 'Callum Reid'].map(createPlayer),
  );
  const {id, season} = await createRunningLeague(organizer, [
    organizer,
    owen,
    priya,
    callum,
  ]);
  const fields = {leagueSeasonId: season.id};
  await reportMatch(owen, organizer, fields);
  await reportMatch(owen, priya, fields);
  await organizer.api.post(`/seasons/${season.id}/results`, {
    id: randomUUID(),
    playerAId: priya.id,
    playerBId: callum.id,
    framesA: 5,
    framesB: 2,
  });
  const match = await reportMatch(callum, owen, fields);
  await owen.api.post(`/matches/${match.id}/dispute`, {
    reason: 'I won the last two frames.',
  });
  return `/leagues/${id}/console`;
}

const consoleShot = {user: 'olga', path: linkTo(LADDER, '/console')};

defineShots('leagues', {
  list: {path: '/leagues'},
  'list-empty': {
    path: '/leagues',
    user: () => createTestUser({city: createUniqueName('Town')}),
  },
  ...buildStateShots('list', {path: '/leagues'}),
  'list-suspended': {path: '/leagues', user: 'sam'},
  table: {path: linkTo(LADDER), isFullHeight: true},
  ...buildStateShots('table', {path: linkTo(LADDER)}),
  'table-suspended': {path: linkTo(LADDER), user: 'sam'},
  'table-join': {path: linkTo('Headingley Snooker League')},
  'table-open': {path: linkTo('Pyramid Circle')},
  'table-closed': {path: linkTo(LADDER, '?seasonNumber=3')},
  matches: {
    path: linkTo(LADDER),
    prepare: ({page, messages}) =>
      page.getByRole('tab', {name: messages.leagues.tabs.matches}).click(),
  },
  'past-seasons': {
    path: linkTo(LADDER),
    prepare: ({page, messages}) =>
      page.getByRole('tab', {name: messages.leagues.tabs.pastSeasons}).click(),
  },
  leave: {
    path: linkTo(LADDER),
    prepare: async ({page, messages}) => {
      await pressButton(page, messages.common.more);
      await pressButton(page, messages.leagues.leave.action);
    },
  },
  form: {path: '/leagues/new', isFullHeight: true},
  console: {...consoleShot, prepare: openDivisionTwo, isFullHeight: true},
  ...buildStateShots('console', consoleShot),
  'console-open': {user: 'olga', path: linkTo('Pyramid Circle', '/console')},
  'console-unapprovable': {
    user: () => createPlayer('Ruth Adler'),
    path: createUnapprovableResults,
    isFullHeight: true,
  },
  'console-refused': {path: linkTo(LADDER, '/console')},
  'console-close': {
    ...consoleShot,
    prepare: async ({page, messages}) => {
      await openDivisionTwo({page, messages});
      await pressButton(page, messages.leagueConsole.close.action);
    },
  },
  'console-add': {
    ...consoleShot,
    prepare: ({page, messages}) =>
      pressButton(page, messages.leagueConsole.players.add),
  },
  'season-form': {user: 'olga', path: linkTo(LADDER, '/season')},
  'result-form': {user: 'olga', path: linkTo(LADDER, '/result')},
  organizer: {user: 'olga', path: '/organizer'},
  'organizer-tournaments': {
    user: 'olga',
    path: '/organizer',
    prepare: ({page, messages}) =>
      page
        .getByRole('tab', {name: messages.organizerConsole.tournaments.title})
        .click(),
  },
  ...buildStateShots('organizer', {user: 'olga', path: '/organizer'}),
  'organizer-suspended': {user: 'sam', path: '/organizer'},
  'organizer-empty': {user: 'nina', path: '/organizer'},
});
