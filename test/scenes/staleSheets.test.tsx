import {screen} from '@testing-library/react-native';

import {LeagueDetailScene} from '@/scenes/leagueDetail';
import {MatchDetailScene} from '@/scenes/matchDetail';
import {TournamentDetailScene} from '@/scenes/tournamentDetail';

import {TestPhone} from '../data/TestPhone';
import {createMatch} from '../fakes/FakeApiServer';
import {TOM} from '../social/fixtures';
import {pressButton, renderScene, serveResponse} from './renderScene';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.create();
});

function serveMatch(status: string) {
  const match = createMatch('match-1', {status, reporterId: 'mira'});
  return serveResponse(phone, 'GET /matches/match-1', match);
}

function serveTournament(status: string) {
  return serveResponse(phone, 'GET /tournaments/open', {
    id: 'open',
    name: 'Saturday Open',
    gameType: 'pool',
    format: 'single_elim',
    scope: 'local',
    status,
    raceTo: 5,
    entrantCount: 1,
    maxEntrants: 16,
    startsAt: '2099-01-12T19:30:00Z',
    startedAt: null,
    city: 'Leeds',
    organizer: TOM,
    description: '',
    prizes: [],
    myEntry: {id: 'entry-1'},
    myNextMatch: null,
  });
}

function serveLeague({isCancelled}: {isCancelled: boolean}) {
  const season = {
    id: 'season-1',
    division: 1,
    number: 1,
    status: isCancelled ? 'closed' : 'running',
    startDate: '2027-01-04',
    endDate: '2027-02-28',
  };
  return serveResponse(phone, 'GET /leagues/ladder', {
    id: 'ladder',
    group: {
      name: 'Ladder',
      gameType: 'pool',
      divisionCount: 1,
      cityName: 'Leeds',
      isCancelled,
    },
    organizer: TOM,
    season,
    ownSeason: season,
    rows: [],
    divisions: [],
    challengeablePlayerIds: [],
  });
}

test.each([
  ['pending_confirmation', 'Withdraw result', 'confirmed'],
  ['scheduled', 'Cancel match', 'pending_confirmation'],
])(
  'in a %s match, the "%s" sheet closes when the match becomes %s',
  async (status, label, nextStatus) => {
    await serveMatch(status);
    await renderScene(phone, MatchDetailScene, {matchId: 'match-1'});
    await pressButton(label);

    await serveMatch(nextStatus);

    expect(screen.queryByRole('button', {name: 'Keep it'})).toBeNull();
  },
);

test('the withdrawal sheet closes when the tournament is cancelled', async () => {
  await serveTournament('registration');
  await renderScene(phone, TournamentDetailScene, {tournamentId: 'open'});
  await pressButton('Withdraw');

  await serveTournament('cancelled');

  expect(screen.queryByText('Withdraw from Saturday Open?')).toBeNull();
});

test('the leave sheet closes when the league ends', async () => {
  await serveLeague({isCancelled: false});
  await renderScene(phone, LeagueDetailScene, {leagueId: 'ladder'});
  await pressButton('More');
  await pressButton('Leave league');

  await serveLeague({isCancelled: true});

  expect(screen.queryByText('Leave Ladder?')).toBeNull();
});

test('the menu of an ended league does not offer to leave it', async () => {
  await serveLeague({isCancelled: true});
  await renderScene(phone, LeagueDetailScene, {leagueId: 'ladder'});

  await pressButton('More');

  expect(screen.queryByRole('button', {name: 'Leave league'})).toBeNull();
});
