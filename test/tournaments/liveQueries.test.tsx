import {EventEmitter} from 'node:events';

import {act, renderHook} from '@testing-library/react-native';
import {Provider} from 'react-redux';

import {RealtimeContext} from '@/data/realtime/hooks';
import {
  useLiveBracket,
  useLiveSchedule,
  useTournamentUpdates,
} from '@/data/tournaments/liveQueries';

import {advanceTime, TestPhone} from '../data/TestPhone';
import {createBracket, createUpdate, TOURNAMENT_ID} from './bracketFactories';

const RENDER_DELAY_MS = 200;

const useBracket = () => useLiveBracket({tournamentId: TOURNAMENT_ID});
const useSchedule = () => useLiveSchedule(TOURNAMENT_ID);

/** Mounts `useQuery` against a server at version 1. */
async function mountQuery(useQuery, resource: 'bracket' | 'schedule') {
  const phone = await TestPhone.create();
  const events = new EventEmitter();
  const server = {
    version: 1,
    status: 200,
    requestCount: 0,
    responseGate: Promise.resolve(),
  };
  phone.server.handlers[`GET /tournaments/${TOURNAMENT_ID}/${resource}`] =
    async () => {
      const body = {...createBracket(4), version: server.version};
      server.requestCount++;
      await server.responseGate;
      return [server.status, body];
    };
  const client = {
    connect: jest.fn(),
    disconnect: jest.fn(),
    addListener(event, listener) {
      events.on(event, listener);
      return () => events.off(event, listener);
    },
    joinRoom: (_room, onJoin) => client.addListener('join', onJoin),
  };
  const {result} = renderHook(
    () => {
      useTournamentUpdates(TOURNAMENT_ID);
      return useQuery();
    },
    {
      wrapper: ({children}) => (
        <Provider store={phone.store}>
          <RealtimeContext value={client}>{children}</RealtimeContext>
        </Provider>
      ),
    },
  );

  async function flushRequests() {
    // Effects run when an `act` ends, and one may start a request whose response starts another.
    for (let index = 0; index < 3; index++) {
      await act(() => advanceTime(RENDER_DELAY_MS));
    }
  }

  async function emitEvent(event: string, payload?: object) {
    act(() => {
      events.emit(event, payload);
    });
    await flushRequests();
  }

  await flushRequests();
  server.requestCount = 0;
  return {
    server,
    flushRequests,
    emitEvent,
    emitUpdate: (version: number, fields = {}) =>
      emitEvent('bracket:update', createUpdate(version, fields)),
    getData: () => result.current.currentData,
  };
}

test('the next version is applied without a request', async () => {
  const {server, emitUpdate, getData} = await mountQuery(useBracket, 'bracket');

  await emitUpdate(2);

  expect([getData().version, server.requestCount]).toEqual([2, 0]);
});

test('matches outside an update keep their identity in the store', async () => {
  const {emitUpdate, getData} = await mountQuery(useBracket, 'bracket');
  const [firstMatch, secondMatch] = getData().matches;

  await emitUpdate(2, {matches: [{...firstMatch, status: 'finished'}]});

  expect(getData().matches[1]).toBe(secondMatch);
});

test('a gap causes one refetch', async () => {
  const {server, emitUpdate, getData} = await mountQuery(useBracket, 'bracket');
  server.version = 3;

  await emitUpdate(3);

  expect([getData().version, server.requestCount]).toEqual([3, 1]);
});

test('an update that arrives after its successor is ignored', async () => {
  const {server, emitUpdate, getData} = await mountQuery(useBracket, 'bracket');
  server.version = 3;
  await emitUpdate(3);

  await emitUpdate(2, {removedMatchIds: ['match-1']});

  expect([getData().matches.length, server.requestCount]).toEqual([3, 1]);
});

test('an update of another tournament is ignored', async () => {
  const {server, emitUpdate, getData} = await mountQuery(useBracket, 'bracket');

  await emitUpdate(2, {tournamentId: 'other'});

  expect([getData().version, server.requestCount]).toEqual([1, 0]);
});

test('joining the room again refetches', async () => {
  const {server, emitEvent, getData} = await mountQuery(useBracket, 'bracket');
  server.version = 5;

  await emitEvent('join');

  expect(getData().version).toBe(5);
});

test('a response older than an applied update is refetched', async () => {
  const {server, emitEvent, emitUpdate, flushRequests, getData} =
    await mountQuery(useBracket, 'bracket');
  let releaseResponse;
  server.responseGate = new Promise(resolve => (releaseResponse = resolve));
  await emitEvent('join');
  server.version = 2;
  await emitUpdate(2);

  releaseResponse();
  await flushRequests();

  expect(getData().version).toBe(2);
});

test('a failed refetch is not repeated in a loop', async () => {
  const {server, emitUpdate} = await mountQuery(useBracket, 'bracket');
  server.status = 500;

  await emitUpdate(3);

  expect(server.requestCount).toBe(1);
});

test('the next update retries a failed refetch', async () => {
  const {server, emitUpdate, getData} = await mountQuery(useBracket, 'bracket');
  server.status = 500;
  await emitUpdate(3);
  Object.assign(server, {status: 200, version: 4});

  await emitUpdate(4);

  expect(getData().version).toBe(4);
});

test('the schedule is refetched after an update', async () => {
  const {server, emitUpdate, getData} = await mountQuery(
    useSchedule,
    'schedule',
  );
  server.version = 2;

  await emitUpdate(2);

  expect(getData().version).toBe(2);
});
