import {api} from '@/data/api';
import {socketConnected} from '@/data/connectivity/connectivitySlice';

import {advanceTime, TestPhone} from './TestPhone';

const WRITE_DELAY_MS = 1_000;
const HOUR_MS = 3_600_000;

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.create();
  await advanceTime(WRITE_DELAY_MS);
});

function selectHome() {
  return api.endpoints.getHome.select()(phone.state);
}

test('restored data is refetched', async () => {
  phone.server.handlers['GET /home'] = () => [200, {owner: 'changed'}];

  await phone.restart();

  expect(selectHome().data).toEqual({owner: 'changed'});
});

test('a launch sends each prefetch request once', async () => {
  phone.server.requests.length = 0;
  await phone.restart({hasSocket: false});

  phone.dispatch(socketConnected());
  await advanceTime(HOUR_MS);

  expect(phone.server.listRequests('GET /home')).toHaveLength(1);
});

test('restored data is refetched although the socket never connects', async () => {
  phone.server.handlers['GET /home'] = () => [200, {owner: 'changed'}];
  await phone.restart({hasSocket: false});

  await advanceTime(2 * WRITE_DELAY_MS);

  expect(selectHome().data).toEqual({owner: 'changed'});
});

test('a reconnection sends each request once', async () => {
  await phone.setOnline(false);
  phone.server.requests.length = 0;

  await phone.setOnline(true);
  await advanceTime(HOUR_MS);

  expect(phone.server.listRequests('GET /home')).toHaveLength(1);
});

test('a reconnection refetches although the socket never connects', async () => {
  await phone.setOnline(false);
  phone.server.handlers['GET /home'] = () => [200, {owner: 'changed'}];

  await phone.setOnline(true, {hasSocket: false});
  await advanceTime(HOUR_MS);

  expect(selectHome().data).toEqual({owner: 'changed'});
});
