import {
  clockToggled,
  extensionTaken,
  frameUndone,
  frameWon,
  matchStarted,
  rulesChanged,
  scoreboardDiscarded,
  shotStarted,
} from '@/data/liveScore/liveScoreSlice';
import {
  buildFrameWinners,
  countFrames,
  getBreaker,
  getMatchWinner,
  type MatchRules,
  type Side,
} from '@/data/liveScore/scoreboard';
import {getRemainingMs} from '@/data/liveScore/shotClock';
import {signOut} from '@/data/session/sessionThunks';

import {advanceTime, createQueuedMatch, TestPhone} from './TestPhone';

const SCORE_PATH = '/tournament-matches/final/running-score';
const TOURNAMENT_SETUP = {
  link: {tournamentMatchId: 'final'},
  tournament: {raceTo: 3, ownSide: 'B', isOpponentGuest: false},
};

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.create();
});

function startMatch(rules: Partial<MatchRules> = {}, setup = {}) {
  phone.dispatch(
    matchStarted({
      opponent: createQueuedMatch('').opponent,
      gameType: 'pool',
      link: {},
      rules: {
        raceTo: 3,
        firstBreaker: 'own',
        breakRule: 'alternate',
        shotSeconds: 30,
        ...rules,
      },
      ...setup,
    }),
  );
}

function winFrames(...sides: Side[]) {
  sides.forEach(side => phone.dispatch(frameWon(side)));
}

function getScoreboard() {
  return phone.state.liveScore.scoreboard;
}

function getScore() {
  return [
    countFrames(getScoreboard(), 'own'),
    countFrames(getScoreboard(), 'opponent'),
  ];
}

function getRemainingSeconds(now: number) {
  return getRemainingMs(getScoreboard().clock, 30, now) / 1000;
}

describe('scoreboard', () => {
  test('no frame is added once the race is won', () => {
    startMatch();

    winFrames('own', 'own', 'own', 'opponent');

    expect(getScore()).toEqual([3, 0]);
  });

  test('undo reopens a won match', () => {
    startMatch();
    winFrames('own', 'own', 'own');

    phone.dispatch(frameUndone());

    expect(getMatchWinner(getScoreboard())).toBeUndefined();
  });

  test('a longer race reopens a won match', () => {
    startMatch();
    winFrames('own', 'own', 'own');

    phone.dispatch(rulesChanged({raceTo: 4}));

    expect(getMatchWinner(getScoreboard())).toBeUndefined();
  });

  test.each([
    ['alternate', ['own', 'opponent', 'own', 'opponent']],
    ['winner', ['own', 'own', 'own', 'opponent']],
    ['loser', ['own', 'opponent', 'opponent', 'own']],
  ] as const)(
    'the break follows the %s rule',
    (breakRule, expectedBreakers) => {
      startMatch({breakRule});
      const actualBreakers = [getBreaker(getScoreboard())];

      for (const side of ['own', 'own', 'opponent'] as const) {
        winFrames(side);
        actualBreakers.push(getBreaker(getScoreboard()));
      }

      expect(actualBreakers).toEqual(expectedBreakers);
    },
  );

  test('the score survives a restart', async () => {
    startMatch();
    winFrames('own', 'opponent', 'own');
    await advanceTime(100);

    await phone.restart();

    expect(getScore()).toEqual([2, 1]);
  });

  test('sign-out erases the scoreboard', async () => {
    startMatch();

    await phone.dispatch(signOut());

    expect(phone.storedText).not.toContain('Tom');
  });
});

describe('shot clock', () => {
  beforeEach(() => {
    startMatch();
    phone.dispatch(shotStarted({now: 0}));
  });

  test('counts the time for which the app was closed', async () => {
    await advanceTime(100);

    await phone.restart();

    expect(getRemainingSeconds(22_000)).toBe(8);
  });

  test('stops at zero', () => {
    expect(getRemainingSeconds(99_000)).toBe(0);
  });

  test('does not count a pause', () => {
    phone.dispatch(clockToggled({now: 10_000}));
    phone.dispatch(clockToggled({now: 60_000}));

    expect(getRemainingSeconds(65_000)).toBe(15);
  });

  test('gives a player one extension per frame', () => {
    phone.dispatch(extensionTaken({side: 'own', now: 20_000}));
    phone.dispatch(extensionTaken({side: 'own', now: 20_000}));

    expect(getRemainingSeconds(20_000)).toBe(40);
  });

  test('resets with its extensions for the next frame', () => {
    phone.dispatch(extensionTaken({side: 'own', now: 0}));

    winFrames('own');

    expect(getScoreboard()).toMatchObject({
      clock: {status: 'ready'},
      extendedSides: [],
    });
  });
});

describe('running score', () => {
  function getLastSentScore() {
    return phone.server.listRequests(`PUT ${SCORE_PATH}`).at(-1)?.body;
  }

  test('is sent in the bracket’s order of sides', async () => {
    startMatch({}, TOURNAMENT_SETUP);

    winFrames('own', 'own', 'opponent');
    await advanceTime();

    expect(getLastSentScore()).toEqual({framesA: 1, framesB: 2});
  });

  test('continues from the score that the bracket shows', async () => {
    const frameWinners = buildFrameWinners({own: 2, opponent: 1});

    startMatch({}, {...TOURNAMENT_SETUP, frameWinners});
    await advanceTime();

    expect(getLastSentScore()).toEqual({framesA: 1, framesB: 2});
  });

  test('catches up after a reconnect', async () => {
    await phone.setOnline(false);
    startMatch({}, TOURNAMENT_SETUP);
    winFrames('own');
    await advanceTime();

    await phone.setOnline(true);

    expect(getLastSentScore()).toEqual({framesA: 0, framesB: 1});
  });

  test('is cleared when the match is discarded', async () => {
    startMatch({}, TOURNAMENT_SETUP);

    phone.dispatch(scoreboardDiscarded());
    await advanceTime();

    expect(phone.server.listRequests(`DELETE ${SCORE_PATH}`)).toHaveLength(1);
  });
});
