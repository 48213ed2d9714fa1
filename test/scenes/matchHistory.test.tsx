import {act, screen} from '@testing-library/react-native';
import {Provider} from 'react-redux';

import {invalidateTags} from '@/data/api/tags';
import type {SceneProps} from '@/navigation/types';
import {MatchHistoryScene} from '@/scenes/matchHistory';

import {renderComponent} from '../components/renderComponent';
import {advanceTime, TestPhone} from '../data/TestPhone';
import {createMatch} from '../fakes/FakeApiServer';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.create();
});

async function serveMatches(items: object[]) {
  phone.server.handlers['GET /matches'] = () => [
    200,
    {items, nextCursor: null},
  ];
  phone.dispatch(invalidateTags(['matches']));
  await advanceTime();
}

async function renderHistory(params = {}) {
  renderComponent(
    <Provider store={phone.store}>
      <MatchHistoryScene
        {...({route: {params}} as SceneProps<'MatchHistory'>)}
      />
    </Provider>,
  );
  await act(() => advanceTime(100));
}

test('a history of 5,000 matches mounts only the visible rows', async () => {
  await serveMatches(
    Array.from({length: 5_000}, (_, index) => createMatch(`match-${index}`)),
  );

  await renderHistory();

  expect(screen.getAllByText('Tom').length).toBeLessThan(40);
});

test('both filters apply offline', async () => {
  await serveMatches([
    createMatch('other-game', {status: 'disputed'}),
    createMatch('other-status', {gameType: 'snooker'}),
    createMatch('expected', {
      gameType: 'snooker',
      status: 'disputed',
      framesA: 9,
    }),
  ]);
  await phone.setOnline(false);

  await renderHistory({gameType: 'snooker', status: 'disputed'});

  expect(screen.getAllByText(/^\d–\d$/)).toEqual([screen.getByText('9–3')]);
});

test('a match that is stored and still queued appears once', async () => {
  await serveMatches([createMatch('match-1')]);
  await phone.setOnline(false);
  await phone.recordMatch('match-1');

  await renderHistory();

  expect(screen.getAllByText('Tom')).toHaveLength(1);
});
