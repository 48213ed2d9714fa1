import type {Bracket, TournamentListItemPage} from '@/data/api';

import {createTournament, recordResult} from '../e2e/tournamentSteps';
import {
  createTestUser,
  createUniqueName,
  defineShots,
  type TestUser,
} from '../harness';

const FIRST_NAMES = [
  'Alex',
  'Bea',
  'Carlos',
  'Dina',
  'Emil',
  'Farah',
  'Gus',
  'Hana',
  'Igor',
  'Jo',
  'Konstantin',
  'Lucy',
];
const LAST_NAMES = [
  'Adams',
  'Baker',
  'Chen',
  'Diaz',
  'Evans',
  'Fox',
  'Green',
  'Hill',
  'Ito',
  'Jones',
  'Kowalczyk-Smith',
];

function findTournamentPath(name: string) {
  return async (user: TestUser) => {
    const page = await user.api.get<TournamentListItemPage>('/tournaments');
    return `/tournaments/${page.items.find(item => item.name === name).id}`;
  };
}

function createOutsider(displayName = 'Robin Vale') {
  return createTestUser({displayName, city: createUniqueName('Town')});
}

/** 128 entrants, of whom `user` is seed 70 and has won in the first round. */
async function startLargeTournament(user: TestUser) {
  const organizer = await createOutsider('Olive Stone');
  const guestNames = LAST_NAMES.flatMap(lastName =>
    FIRST_NAMES.map(firstName => `${firstName} ${lastName}`),
  ).slice(0, 127);
  const path = await createTournament(organizer, {
    name: 'National Open',
    format: 'double_elim',
    maxEntrants: 128,
    players: [user],
    guestNames,
  });
  const {items} = await organizer.api.get<{items: {id: string}[]}>(
    `${path}/entries`,
  );
  const [ownEntryId, ...entryIds] = items.map(({id}) => id);
  entryIds.splice(69, 0, ownEntryId);
  await organizer.api.put(`${path}/seeds`, {entryIds});
  await organizer.api.post(`${path}/start`, {});
  const {matches} = await organizer.api.get<Bracket>(`${path}/bracket?round=1`);
  const ownMatch = matches.find(match => match.playerBId === user.id);
  const nearbyMatches = matches.filter(
    ({bracket, slot}) =>
      bracket === 'winners' && Math.abs(slot - ownMatch.slot) < 3,
  );
  for (const match of nearbyMatches) {
    await recordResult(
      organizer,
      match,
      match === ownMatch ? [3, 5] : [5, match.slot % 5],
    );
  }
  return path;
}

async function createCancelledTournament(user: TestUser) {
  const path = await createTournament(user, {guestNames: ['Alex Adams']});
  await user.api.post(`${path}/cancel`);
  return path;
}

const openTab =
  (tab: string) =>
  ({page, messages}) =>
    page.getByRole('tab', {name: messages.tournamentDetail.tabs[tab]}).click();

const openList =
  (status: string) =>
  ({page, messages}) =>
    page
      .getByRole('tab', {
        name: messages.tournaments.statuses[status],
        exact: true,
      })
      .click();

const openSection =
  (section: string) =>
  ({page, messages}) =>
    page
      .getByRole('radio', {name: messages.brackets.sections[section]})
      .click();

const liveElimination = findTournamentPath('Winter Open');
const liveRoundRobin = findTournamentPath('Pyramid Masters');
const finished = findTournamentPath('Northern Cue Classic');

defineShots('tournaments', {
  upcoming: {path: '/tournaments', prepare: openList('registration')},
  live: {path: '/tournaments', prepare: openList('live')},
  finished: {path: '/tournaments', prepare: openList('finished')},
  area: {
    path: '/tournaments',
    prepare: ({page, messages}) =>
      page
        .getByRole('button', {name: messages.tournaments.areas.label})
        .click(),
  },
  empty: {path: '/tournaments', user: createOutsider},
  suspended: {path: '/tournaments', user: 'sam'},
  loading: {path: '/tournaments', state: 'loading'},
  error: {path: '/tournaments', state: 'error'},
  offline: {path: '/tournaments', state: 'offline'},
});

defineShots('tournamentDetail', {
  bracket: {path: liveElimination},
  losers: {path: liveElimination, prepare: openSection('losers')},
  final: {path: liveElimination, user: 'olga', prepare: openSection('final')},
  match: {
    path: liveElimination,
    prepare: ({page, user}) =>
      page
        .getByTestId('bracket')
        .getByRole('button', {name: user.displayName})
        .last()
        .click(),
  },
  largeBracket: {
    user: createOutsider,
    path: startLargeTournament,
    prepare: ({page, messages}) =>
      page.getByRole('button', {name: messages.brackets.findMe}).click(),
  },
  schedule: {
    path: liveElimination,
    isFullHeight: true,
    prepare: openTab('schedule'),
  },
  entrants: {path: liveElimination, prepare: openTab('entrants')},
  details: {
    path: liveElimination,
    isFullHeight: true,
    prepare: openTab('info'),
  },
  standings: {path: liveRoundRobin},
  rounds: {
    path: liveRoundRobin,
    prepare: ({page, messages}) =>
      page
        .getByRole('radio', {name: messages.tournamentDetail.roundRobin.rounds})
        .click(),
  },
  results: {path: finished, isFullHeight: true},
  finishedBracket: {path: finished, prepare: openTab('bracket')},
  registration: {
    path: findTournamentPath('West Yorkshire Snooker Cup'),
    user: 'nina',
  },
  checkIn: {
    user: createOutsider,
    async path(user) {
      const organizer = await createOutsider('Olive Stone');
      const path = await createTournament(organizer, {
        players: [user],
        guestNames: ['Alex Adams'],
      });
      await organizer.api.put(`${path}/check-in`, {isOpen: true});
      return path;
    },
    prepare: openTab('entrants'),
  },
  withdrawal: {
    path: findTournamentPath('Nine-Ball Shootout'),
    prepare: ({page, messages}) =>
      page
        .getByRole('button', {name: messages.tournamentDetail.withdraw.action})
        .click(),
  },
  cancelled: {user: createOutsider, path: createCancelledTournament},
  suspended: {path: findTournamentPath('Nine-Ball Shootout'), user: 'sam'},
  loading: {path: liveElimination, state: 'loading'},
  error: {path: liveElimination, state: 'error'},
  offline: {path: liveElimination, state: 'offline'},
});
