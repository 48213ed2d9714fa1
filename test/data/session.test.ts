import {api} from '@/data/api';
import {getFieldErrors} from '@/data/api/errors';
import {invalidateAllTags} from '@/data/api/tags';
import {applyLanguage} from '@/data/preferences/applyLanguage';
import {signOut} from '@/data/session/sessionThunks';

import {
  createAccount,
  createRefusal,
  type FakeApiServer,
} from '../fakes/FakeApiServer';
import {advanceTime, RETRY_DELAY_MS, TestPhone} from './TestPhone';

const REFRESH_ROUTE = 'POST /auth/refresh';

let phone: TestPhone;
let server: FakeApiServer;

beforeEach(async () => {
  phone = await TestPhone.create();
  server = phone.server;
});

async function refetchAllQueries() {
  phone.dispatch(invalidateAllTags());
  await advanceTime();
}

describe('token refresh', () => {
  beforeEach(() => server.expireTokens('access'));

  test('concurrent requests share one refresh', async () => {
    const results = await Promise.all(
      ['a', 'b', 'c'].map(query =>
        phone.dispatch(api.endpoints.searchPlayers.initiate({query})),
      ),
    );

    expect(results.map(({isSuccess}) => isSuccess)).toEqual([true, true, true]);
    expect(server.listRequests(REFRESH_ROUTE)).toHaveLength(1);
  });

  test('the rotated tokens are saved in the keychain', async () => {
    await refetchAllQueries();

    expect(await phone.services.tokenStorage.load()).toEqual({
      accessToken: 'access-2',
      refreshToken: 'refresh-2',
    });
  });

  test('a server failure during the refresh signs nobody out', async () => {
    server.handlers[REFRESH_ROUTE] = () =>
      createRefusal(503, 'service_unavailable');

    await refetchAllQueries();

    expect(phone.state.session.status).toBe('signedIn');
  });

  test('a refused refresh token expires the session', async () => {
    server.expireTokens('all');

    await refetchAllQueries();

    expect(phone.state.session).toMatchObject({
      status: 'expired',
      account: {id: 'mira'},
    });
  });

  test('a refresh that completes after sign-out saves no tokens', async () => {
    let completeRefresh;
    server.interceptOnce(
      REFRESH_ROUTE,
      (request, answerNormally) =>
        new Promise(
          resolve => (completeRefresh = () => resolve(answerNormally(request))),
        ),
    );
    await refetchAllQueries();
    await phone.setOnline(false);

    await phone.dispatch(signOut());
    completeRefresh();
    await advanceTime();

    expect(await phone.services.tokenStorage.load()).toBeNull();
  });
});

describe('session', () => {
  test('tokens are not written to unencrypted storage', async () => {
    await advanceTime(RETRY_DELAY_MS);

    expect(phone.storedText).not.toMatch(/access-\d|refresh-\d/);
  });

  test('a session is restored from the keychain alone', async () => {
    phone.services.storage.values.clear();

    await phone.restart();

    expect(phone.state.session).toMatchObject({
      status: 'signedIn',
      account: {id: 'mira'},
    });
  });

  test('sign-out revokes the session on the server', async () => {
    await phone.dispatch(signOut());

    expect(server.listRequests('POST /auth/sign-out')).toMatchObject([
      {accountId: 'mira'},
    ]);
  });

  test('crash reports carry the user id until sign-out', async () => {
    await phone.dispatch(signOut());

    expect(phone.services.crashReporter.setUserId.mock.calls).toEqual([
      ['mira'],
      [null],
    ]);
  });

  test('a write refused for suspension updates the account', async () => {
    server.handlers['POST /matches'] = () =>
      createRefusal(403, 'account_suspended');
    server.handlers['GET /me'] = () => [
      200,
      {...createAccount('mira'), status: 'suspended'},
    ];

    await phone.recordMatch('match-1');
    await advanceTime();

    expect(phone.state.session.account.status).toBe('suspended');
  });

  test('a validation error names its fields', async () => {
    server.handlers['GET /players'] = () =>
      createRefusal(422, 'validation_failed', {fields: {query: ['Too long.']}});

    const {error} = await phone.dispatch(
      api.endpoints.searchPlayers.initiate({}),
    );

    expect(getFieldErrors(error)).toEqual({query: 'Too long.'});
  });
});

describe('language', () => {
  beforeEach(() => {
    server.handlers['PUT /me/language'] = () =>
      createRefusal(500, 'internal_error');
    phone.dispatch(applyLanguage('ru'));
    return advanceTime(RETRY_DELAY_MS);
  });

  test('requests ask for the chosen language', () => {
    expect(server.listRequests('GET /home').at(-1).language).toBe('ru');
  });

  test('the account is told once, even if that fails', () => {
    expect(server.listRequests('PUT /me/language')).toMatchObject([
      {body: {language: 'ru'}},
    ]);
  });
});

describe('connectivity', () => {
  test('a network that does not reach the server counts as offline', async () => {
    server.isReachable = false;

    await refetchAllQueries();

    expect(phone.state.connectivity.isOffline).toBe(true);
  });

  test('the app notices by itself that the server is reachable again', async () => {
    server.isReachable = false;
    await refetchAllQueries();

    server.isReachable = true;
    await advanceTime(RETRY_DELAY_MS);

    expect(phone.state.connectivity.isOffline).toBe(false);
  });

  test('an answered request ends the offline state without waiting for the next probe', async () => {
    await phone.setOnline(false);
    server.isReachable = true;

    await refetchAllQueries();

    expect(phone.state.connectivity.isOffline).toBe(false);
  });

  test('one lost response does not mean offline', async () => {
    server.interceptOnce('GET /me', () =>
      Promise.reject(new Error('The response is lost.')),
    );

    await refetchAllQueries();

    expect(phone.state.connectivity.isOffline).toBe(false);
  });
});
