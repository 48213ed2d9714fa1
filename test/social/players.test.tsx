import {fireEvent, screen} from '@testing-library/react-native';

import {createHome, createPlayerCard, createProfile} from './fixtures';
import {SocialApp} from './SocialApp';

const STANDING = {
  areaName: 'Leeds',
  rankedPlayerCount: 36,
  position: 12,
  rating: 1250,
  ratedMatchCount: 7,
  ratedOpponentCount: 2,
  requiredMatchCount: 5,
  requiredOpponentCount: 3,
};

let app: SocialApp;

beforeEach(async () => {
  app = await SocialApp.create();
  app.serveList('GET /players', [createPlayerCard('Tom Reyes')]);
  app.serve('GET /players/tom', createProfile('Tom Reyes'));
  app.serve('GET /rankings/standing', STANDING);
});

function getLatestParameters(route: string) {
  return app.listRequests(route).at(-1).params;
}

describe('search', () => {
  test('the text and the similar-rating filter are combined', async () => {
    await app.open('/players');

    await app.runAction(() =>
      fireEvent.changeText(screen.getByRole('searchbox'), ' tom '),
    );
    await app.pressControl('Similar rating ±100', 'checkbox');

    expect(getLatestParameters('GET /players')).toEqual({
      query: 'tom',
      similarRatingIn: 'pool',
    });
  });

  test('suggestions are for the most played game', async () => {
    const ratings = [
      {gameType: 'pool', ratedMatches: 2},
      {gameType: 'snooker', ratedMatches: 9},
    ];
    app.serve('GET /home', createHome({ratings}));

    await app.open('/players');

    expect(getLatestParameters('GET /players/suggested')).toEqual({
      gameType: 'snooker',
    });
  });
});

describe('following', () => {
  test('the button changes before the server answers', async () => {
    app.phone.server.handlers['PUT /players/tom/follow'] = () =>
      new Promise(() => {});
    await app.open('/players');

    await app.pressControl('Follow Tom Reyes');

    expect(
      screen.getByRole('button', {name: 'Unfollow Tom Reyes'}),
    ).toBeOnTheScreen();
  });

  test('a refusal reverts the button', async () => {
    app.refuseRoute('PUT /players/tom/follow');
    await app.open('/players');

    await app.pressControl('Follow Tom Reyes');

    expect(
      screen.getByRole('button', {name: 'Follow Tom Reyes'}),
    ).toBeOnTheScreen();
  });

  test('a later change on another screen replaces the optimistic state', async () => {
    await app.open('/players');
    app.serveList('GET /players', [
      createPlayerCard('Tom Reyes', {isFollowed: true}),
    ]);
    await app.pressControl('Follow Tom Reyes');

    app.serveList('GET /players', [createPlayerCard('Tom Reyes')]);
    await app.refetchQueries();

    expect(
      screen.getByRole('button', {name: 'Follow Tom Reyes'}),
    ).toBeOnTheScreen();
  });
});

describe('rankings', () => {
  test('a podium of one player is not an empty ranking', async () => {
    app.serveList('GET /rankings', [
      {position: 1, player: createPlayerCard('Tom Reyes')},
    ]);

    await app.open('/rankings');

    expect(
      screen.getByRole('button', {name: '1st: Tom Reyes, 1300'}),
    ).toBeOnTheScreen();
    expect(screen.queryByText('The top spot is open')).toBeNull();
  });

  test('the own position is pinned', async () => {
    await app.open('/rankings');

    expect(screen.getByText('You’re 12th of 36')).toBeOnTheScreen();
  });

  test('an unranked player sees what is still needed', async () => {
    app.serve('GET /rankings/standing', {...STANDING, position: null});

    await app.open('/rankings');

    expect(screen.getByText('Matches 5 of 5')).toBeOnTheScreen();
    expect(screen.getByText('Opponents 2 of 3')).toBeOnTheScreen();
  });

  test('the region chip changes the scope', async () => {
    await app.open('/rankings');

    await app.pressControl('West Yorkshire', 'radio');

    expect(getLatestParameters('GET /rankings').scope).toBe('region');
  });
});

describe('profile', () => {
  async function chooseMenuAction(name: string) {
    await app.open('/players/tom');
    await app.pressControl('More');
    await app.pressControl(name);
  }

  async function sendReport(reason: string) {
    await chooseMenuAction('Report');
    fireEvent.changeText(screen.getByLabelText('What happened?'), reason);
    await app.pressControl('Send report');
  }

  test('sharing passes a deep link to the system sheet', async () => {
    await chooseMenuAction('Share profile');

    expect(app.services.shareSheet.share).toHaveBeenCalledWith(
      expect.objectContaining({url: 'cueline://players/tom'}),
    );
  });

  test('a report names the player and the reason', async () => {
    await sendReport('He enters false results.');

    expect(app.listRequests('POST /reports')[0].body).toEqual({
      targetType: 'user',
      targetId: 'tom',
      reason: 'He enters false results.',
    });
  });

  test('a refused report keeps its text', async () => {
    app.refuseRoute('POST /reports');

    await sendReport('He enters false results.');

    expect(
      screen.getByDisplayValue('He enters false results.'),
    ).toBeOnTheScreen();
  });

  test('blocking asks first', async () => {
    await chooseMenuAction('Block');

    expect(screen.getByText('Block Tom Reyes?')).toBeOnTheScreen();
    expect(app.listRequests('PUT /players/tom/block')).toEqual([]);
  });

  test('an inactive player cannot be invited', async () => {
    app.serve(
      'GET /players/tom',
      createProfile('Tom Reyes', {isActive: false}),
    );

    await app.open('/players/tom');

    expect(screen.getByRole('button', {name: 'Invite'})).toBeDisabled();
  });

  test('the own profile offers neither Follow nor Invite', async () => {
    app.serve('GET /players/mira', createProfile('Mira Holt'));

    await app.open('/players/mira');

    expect(screen.queryByRole('button', {name: /Follow|Invite/})).toBeNull();
  });
});
