import {EventEmitter} from 'node:events';

import {io} from 'socket.io-client';

import {
  createRealtimeClient,
  type RealtimeClient,
} from '@/data/realtime/realtimeClient';

import {advanceTime, RETRY_DELAY_MS, TestPhone} from './TestPhone';

jest.mock('socket.io-client');

/** The client side of a socket whose server the test plays. */
class FakeSocket {
  connected = false;
  active = false;
  readonly handshakes: {token: string}[] = [];
  readonly emit = jest.fn();
  private readonly events = new EventEmitter();

  constructor(private readonly getHandshake: (callback) => void) {}

  on(event: string, listener) {
    this.events.on(event, listener);
  }

  connect() {
    this.getHandshake(handshake => this.handshakes.push(handshake));
  }

  disconnect() {
    this.receiveEvent('disconnect');
  }

  receiveEvent(event: 'connect' | 'connect_error' | 'disconnect') {
    this.connected = event === 'connect';
    this.events.emit(event);
  }
}

let client: RealtimeClient;
let socket: FakeSocket;

beforeEach(async () => {
  const phone = await TestPhone.create();
  (io as jest.Mock).mockImplementation(
    (_url, {auth}) => (socket = new FakeSocket(auth)),
  );
  client = createRealtimeClient(phone.services.apiBaseUrl, phone.tokenManager);
  client.connect();
});

async function listHandshakeTokens() {
  await advanceTime(RETRY_DELAY_MS);
  return socket.handshakes.map(({token}) => token);
}

test('a refused handshake is retried with a refreshed token', async () => {
  socket.receiveEvent('connect_error');

  expect(await listHandshakeTokens()).toEqual(['access-1', 'access-2']);
});

test('a transport failure is retried with the same token', async () => {
  socket.active = true;
  socket.receiveEvent('connect_error');

  expect(await listHandshakeTokens()).toEqual(['access-1', 'access-1']);
});

test('a disconnection by the server is followed by a reconnect', async () => {
  socket.receiveEvent('disconnect');

  expect(await listHandshakeTokens()).toHaveLength(2);
});

test('a disconnection by the app is final', async () => {
  client.disconnect();

  expect(await listHandshakeTokens()).toHaveLength(1);
});

test('a room is joined again after a reconnect', () => {
  client.joinRoom('tournament:1', jest.fn());

  socket.receiveEvent('connect');
  socket.receiveEvent('disconnect');
  socket.receiveEvent('connect');

  expect(socket.emit.mock.calls.map(([event]) => event)).toEqual([
    'join',
    'join',
  ]);
});

test('a room is left only by its last user', () => {
  socket.receiveEvent('connect');
  const leaveRoom = client.joinRoom('tournament:1', jest.fn());
  client.joinRoom('tournament:1', jest.fn());

  leaveRoom();

  expect(socket.emit).not.toHaveBeenCalledWith('leave', expect.anything());
});
