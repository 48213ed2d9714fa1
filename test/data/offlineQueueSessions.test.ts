import {api} from '@/data/api';
import {signOut} from '@/data/session/sessionThunks';

import {createRefusal, type FakeApiServer} from '../fakes/FakeApiServer';
import {
  advanceTime,
  createQueuedMatch,
  REPORT_ROUTE,
  RETRY_DELAY_MS,
  TestPhone,
} from './TestPhone';

let phone: TestPhone;
let server: FakeApiServer;

beforeEach(async () => {
  phone = await TestPhone.create();
  server = phone.server;
});

async function expireSessionWithQueuedMatch() {
  await phone.recordOffline('match-1');
  server.expireTokens('all');
  await phone.setOnline(true);
}

test('an expired access token is refreshed and the match is sent', async () => {
  await phone.recordOffline('match-1');
  server.expireTokens('access');

  await phone.setOnline(true);

  expect(server.matches.has('match-1')).toBe(true);
});

test('an expired session sends its queue after the same account signs in', async () => {
  await expireSessionWithQueuedMatch();
  await phone.restart();

  await phone.signIn('mira');

  expect(server.matches.get('match-1')).toMatchObject({reporterId: 'mira'});
});

test('a second account neither sees nor sends the queue of the first', async () => {
  await expireSessionWithQueuedMatch();

  await phone.signIn('nina');
  await advanceTime(RETRY_DELAY_MS);

  expect(phone.listQueuedIds()).toEqual([]);
  expect(server.matches.size).toBe(0);
});

test('the first account finds its queue again after a second one signs out', async () => {
  await expireSessionWithQueuedMatch();
  await phone.signIn('nina');
  await phone.dispatch(signOut());

  await phone.signIn('mira');

  expect(server.matches.get('match-1')).toMatchObject({reporterId: 'mira'});
});

test('a request refused after an account switch is not resent as the new account', async () => {
  let refuseRequest;
  server.interceptOnce(
    REPORT_ROUTE,
    () =>
      new Promise(
        resolve =>
          (refuseRequest = () => resolve(createRefusal(401, 'token_expired'))),
      ),
  );
  void phone.dispatch(
    api.endpoints.reportMatch.initiate({
      matchReportRequest: createQueuedMatch('match-1').report,
    }),
  );
  await advanceTime();

  await phone.signIn('nina');
  refuseRequest();
  await advanceTime(RETRY_DELAY_MS);

  expect(server.matches.size).toBe(0);
});

test('sign-out erases the queue', async () => {
  await phone.recordOffline('match-1');

  await phone.dispatch(signOut());

  expect(phone.storedText).not.toContain('match-1');
});
