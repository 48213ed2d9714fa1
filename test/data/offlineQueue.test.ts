import {appForegrounded} from '@/data/connectivity/connectivitySlice';
import {retryQueuedMatch} from '@/data/offlineQueue/queueSending';
import {
  MAX_QUEUE_LENGTH,
  removeQueuedMatch,
  updateQueue,
} from '@/data/offlineQueue/queueUpdates';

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

function refuseNextReport() {
  server.interceptOnce(REPORT_ROUTE, () =>
    createRefusal(409, 'possible_duplicate'),
  );
}

describe('recording', () => {
  test('a match is stored before its first send attempt', async () => {
    let textAtSend = '';
    server.interceptOnce(REPORT_ROUTE, (request, answerNormally) => {
      textAtSend = phone.storedText;
      return answerNormally(request);
    });

    await phone.recordMatch('match-1');

    expect(textAtSend).toContain('match-1');
  });

  test('an accepted match leaves the queue', async () => {
    const outcome = await phone.recordMatch('match-1');

    expect(outcome).toEqual({status: 'sent', matchId: 'match-1'});
    expect(phone.storedText).not.toContain('match-1');
  });

  test('a failed write is reported and nothing is sent', async () => {
    jest
      .mocked(phone.services.storage.setItem)
      .mockRejectedValueOnce(new Error('Disk full'));

    await expect(phone.recordMatch('match-1')).rejects.toThrow('Disk full');
    expect(phone.listSentIds()).toEqual([]);
  });

  test('matches recorded at the same moment are all kept', async () => {
    await phone.setOnline(false);

    await Promise.all(['a', 'b', 'c'].map(id => phone.recordMatch(id)));
    await phone.restart();

    expect(phone.listQueuedIds()).toEqual(['a', 'b', 'c']);
  });

  test('a full queue refuses another match', async () => {
    await phone.setOnline(false);
    const matches = Array.from({length: MAX_QUEUE_LENGTH}, (_, index) =>
      createQueuedMatch(`match-${index}`),
    );
    await phone.dispatch(updateQueue('mira', () => matches));

    await expect(phone.recordMatch('extra')).rejects.toMatchObject({
      code: 'queue_full',
    });
  });

  test('an unreadable stored queue is backed up before it is replaced', async () => {
    phone.services.storage.values.set('offlineQueue:mira', '{"trunc');

    await phone.recordOffline('match-1');

    expect(
      phone.services.storage.values.get('offlineQueue:mira:unreadable'),
    ).toBe('{"trunc');
  });
});

describe('sending', () => {
  test('waiting matches are sent once each, in order, on reconnect', async () => {
    await phone.recordOffline('match-1', 'match-2');

    await phone.setOnline(true);
    await advanceTime(RETRY_DELAY_MS);

    expect(phone.listSentIds()).toEqual(['match-1', 'match-2']);
  });

  test('a queued match survives a restart and is sent at launch', async () => {
    await phone.recordOffline('match-1');

    server.isReachable = true;
    await phone.restart();

    expect(phone.listSentIds()).toEqual(['match-1']);
  });

  test('a return to the foreground sends without waiting for the backoff', async () => {
    await phone.recordOffline('match-1');

    server.isReachable = true;
    phone.dispatch(appForegrounded());
    await advanceTime();

    expect(phone.listSentIds()).toEqual(['match-1']);
  });

  test('a second trigger does not resend a match that is in flight', async () => {
    await phone.recordOffline('match-1');
    server.interceptOnce(REPORT_ROUTE, () => new Promise(() => {}));
    await phone.setOnline(true);

    phone.dispatch(appForegrounded());
    await advanceTime(RETRY_DELAY_MS);

    expect(phone.listSentIds()).toEqual(['match-1']);
  });

  test('after a lost response the same id is resent', async () => {
    server.interceptOnce(REPORT_ROUTE, (request, answerNormally) => {
      void answerNormally(request);
      throw new Error('The response is lost.');
    });

    await phone.recordMatch('match-1');
    await advanceTime(RETRY_DELAY_MS);

    expect(phone.listSentIds()).toEqual(['match-1', 'match-1']);
    expect(phone.listQueuedIds()).toEqual([]);
  });

  test.each([429, 500, 503])(
    'status %i is retried with backoff',
    async status => {
      server.handlers[REPORT_ROUTE] = () => createRefusal(status, 'busy');

      await phone.recordMatch('match-1');
      await advanceTime(RETRY_DELAY_MS);

      expect(phone.listSentIds().length).toBeGreaterThan(3);
      expect(phone.listSentIds().length).toBeLessThan(10);
    },
  );

  test('a report that causes a 500 does not block the next one', async () => {
    await phone.recordOffline('match-1', 'match-2');
    server.interceptOnce(REPORT_ROUTE, () =>
      createRefusal(500, 'internal_error'),
    );

    await phone.setOnline(true);

    expect(phone.listQueuedIds()).toEqual(['match-1']);
  });

  test('the 200 of a Wi-Fi sign-in page is not a delivery', async () => {
    server.handlers[REPORT_ROUTE] = () => [200, '<html>Welcome</html>'];

    await phone.recordMatch('match-1');

    expect(phone.listQueuedIds()).toEqual(['match-1']);
  });
});

describe('a refused match', () => {
  beforeEach(async () => {
    await phone.recordOffline('refused', 'good');
    refuseNextReport();
    await phone.setOnline(true);
  });

  test('does not block a later match', () => {
    expect([...server.matches.keys()]).toEqual(['good']);
  });

  test('keeps its refusal across a restart and is not resent', async () => {
    await phone.restart();
    await advanceTime(RETRY_DELAY_MS);

    expect(phone.state.offlineQueue.matches).toMatchObject([
      {refusal: {code: 'possible_duplicate'}},
    ]);
    expect(phone.listSentIds()).toEqual(['refused', 'good']);
  });

  test('is replaced by its edited version', async () => {
    await phone.recordMatch('refused', {framesWon: 7});

    expect(server.matches.get('refused')).toMatchObject({framesWon: 7});
    expect(phone.listQueuedIds()).toEqual([]);
  });

  test('stays queued if its edited version is refused too', async () => {
    refuseNextReport();

    await phone.recordMatch('refused', {framesWon: 7});

    expect(phone.listQueuedIds()).toEqual(['refused']);
  });

  test('is resent on request', async () => {
    await phone.dispatch(retryQueuedMatch('mira', 'refused'));
    await advanceTime();

    expect(server.matches.has('refused')).toBe(true);
  });

  test('is erased when the player discards it', async () => {
    await phone.dispatch(removeQueuedMatch('mira', 'refused'));

    expect(phone.storedText).not.toContain('offlineQueue');
  });
});
