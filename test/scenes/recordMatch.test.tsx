import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {Provider} from 'react-redux';

import {invalidateTags} from '@/data/api/tags';
import type {SceneProps, StackParamList} from '@/navigation/types';
import {RecordMatchScene} from '@/scenes/recordMatch';

import {renderComponent} from '../components/renderComponent';
import {advanceTime, TestPhone} from '../data/TestPhone';
import {createMatch, createRefusal} from '../fakes/FakeApiServer';

const Stack = createNativeStackNavigator<StackParamList>();
const TOM = {id: 'tom', displayName: 'Tom', ratings: []};

let phone: TestPhone;
let navigation: SceneProps<'Tabs'>['navigation'];

beforeEach(async () => {
  phone = await TestPhone.create();
  serveList('/players/opponents', [TOM]);
  phone.server.handlers['GET /matches/stakes'] = () =>
    createRefusal(503, 'service_unavailable');
});

function serveList(path: string, items: object[]) {
  phone.server.handlers[`GET ${path}`] = () => [200, {items, nextCursor: null}];
}

function OtherScene(props) {
  navigation = props.navigation;
  return null;
}

async function openForm(params = {}) {
  await phone.restart();
  renderComponent(
    <Provider store={phone.store}>
      <Stack.Navigator>
        <Stack.Screen name="Tabs" component={OtherScene} />
        <Stack.Screen name="MatchDetail" component={OtherScene} />
        <Stack.Screen name="RecordMatch" component={RecordMatchScene} />
      </Stack.Navigator>
    </Provider>,
  );
  act(() =>
    navigation.navigate('RecordMatch', {
      opponentId: 'tom',
      framesWon: 5,
      framesLost: 3,
      ...params,
    }),
  );
  await act(() => advanceTime(100));
}

async function pressText(text: string | RegExp) {
  fireEvent.press(screen.getByText(text));
  await act(() => advanceTime(100));
}

function listReports() {
  return phone.server.listRequests('POST /matches').map(({body}) => body);
}

test('a level score is not sent', async () => {
  await openForm({framesLost: 5});

  await pressText(/^Send to/);

  expect(screen.getByText(/can’t end level/)).toBeTruthy();
  expect(listReports()).toEqual([]);
});

test('a link cannot make the player their own opponent', async () => {
  phone.server.handlers['GET /players/mira'] = () => [
    200,
    {...TOM, id: 'mira'},
  ];

  await openForm({opponentId: 'mira'});

  expect(screen.getByText('Choose opponent')).toBeTruthy();
});

test('a refused match stays in the form, not in the queue', async () => {
  phone.server.handlers['POST /matches'] = () => createRefusal(403, 'blocked');
  await openForm();

  await pressText(/^Send to/);

  expect(screen.getByText('5')).toBeTruthy();
  expect(phone.listQueuedIds()).toEqual([]);
});

test('a match that is refused after the player left the form stays in the queue', async () => {
  let refuseReport;
  phone.server.handlers['POST /matches'] = () =>
    new Promise(
      resolve => (refuseReport = () => resolve(createRefusal(403, 'blocked'))),
    );
  await openForm();
  await pressText(/^Send to/);

  act(() => navigation.popToTop());
  refuseReport();
  await act(() => advanceTime(100));

  expect(phone.state.offlineQueue.matches).toMatchObject([
    {refusal: {code: 'blocked'}},
  ]);
});

test('a match scheduled for now is suggested and then filled', async () => {
  serveList('/matches', [
    createMatch('tonight', {
      status: 'scheduled',
      playedAt: new Date().toISOString(),
    }),
  ]);
  await openForm();

  await pressText('Yes, it was');
  await pressText(/^Send to/);

  expect(listReports()).toMatchObject([{scheduledMatchId: 'tonight'}]);
});

test('a league shared with the opponent is suggested and then filled', async () => {
  serveList('/leagues/mine', [
    {
      seasonId: 'winter',
      name: 'Ladder',
      gameType: 'pool',
      opponents: [{player: TOM, isInRange: true}],
    },
  ]);
  await openForm();

  await pressText('Yes, it was');
  await pressText(/^Send to/);

  expect(listReports()).toMatchObject([{leagueSeasonId: 'winter'}]);
});

test('a match that arrives while the form is open does not change its game type', async () => {
  serveList('/matches', [createMatch('earlier', {gameType: 'pyramid'})]);
  await openForm();

  serveList('/matches', [createMatch('incoming', {gameType: 'snooker'})]);
  phone.dispatch(invalidateTags(['matches']));
  await act(() => advanceTime(100));
  await pressText(/^Send to/);

  expect(listReports()).toMatchObject([{gameType: 'pyramid'}]);
});

describe('a league match', () => {
  beforeEach(() => {
    serveList('/leagues/mine', [
      {
        seasonId: 'winter',
        name: 'Ladder',
        gameType: 'snooker',
        opponents: [{player: TOM, isInRange: true}],
      },
    ]);
    return openForm({leagueSeasonId: 'winter'});
  });

  test('takes the league’s game type', async () => {
    await pressText(/^Send to/);

    expect(listReports()).toMatchObject([
      {leagueSeasonId: 'winter', gameType: 'snooker'},
    ]);
  });

  test('becomes a friendly when the game type is changed', async () => {
    await pressText('Pool');
    await pressText(/^Send to/);

    expect(listReports()[0]).not.toHaveProperty('leagueSeasonId');
  });
});
