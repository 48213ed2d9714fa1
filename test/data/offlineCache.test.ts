import {api} from '@/data/api';
import {invalidateTags} from '@/data/api/tags';
import {RECENT_MATCHES_ARG} from '@/data/matches/matchQueries';
import {MAX_CACHE_BYTES} from '@/data/offline/cacheSnapshot';
import {playersApi} from '@/data/players/playersApi';
import {signOut} from '@/data/session/sessionThunks';

import {createRefusal} from '../fakes/FakeApiServer';
import {advanceTime, TestPhone} from './TestPhone';

const WRITE_DELAY_MS = 1_000;
const HOUR_MS = 3_600_000;

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.create();
  phone.server.handlers['GET /home'] = ({accountId}) => [
    200,
    {owner: `home of ${accountId}`},
  ];
  await refetchHome();
});

async function refetchHome() {
  phone.dispatch(invalidateTags(['home']));
  await advanceTime(WRITE_DELAY_MS);
}

/** Subscribes to a query as a screen would, then leaves the screen. */
async function visitQuery(endpoint, arg) {
  const subscription = phone.dispatch(endpoint.initiate(arg));
  await subscription;
  subscription.unsubscribe();
  await advanceTime(WRITE_DELAY_MS);
}

function restartOffline() {
  phone.server.isReachable = false;
  return phone.restart();
}

function selectHome() {
  return api.endpoints.getHome.select()(phone.state);
}

function selectClub(clubId: string) {
  return api.endpoints.getClub.select({clubId})(phone.state).data;
}

test('screens that were never opened have data after an offline restart', async () => {
  await restartOffline();

  const entries = [
    api.endpoints.getHome.select(),
    api.endpoints.getStats.select({gameType: 'snooker'}),
    api.endpoints.listAchievements.select(),
    api.endpoints.listMatches.select(RECENT_MATCHES_ARG),
    api.endpoints.listKnownOpponents.select(),
  ].map(selectEntry => selectEntry(phone.state).data);
  expect(entries).not.toContain(undefined);
});

test('a cached launch does not wait for the network', async () => {
  phone.server.httpClient.defaults.adapter = () => new Promise(() => {});

  await phone.restart();

  expect(phone.state.session.status).toBe('signedIn');
  expect(selectHome().data).toBeDefined();
});

test('the last synced time survives an offline restart', async () => {
  const expectedTime = selectHome().fulfilledTimeStamp;
  await advanceTime(HOUR_MS);

  await restartOffline();

  expect(selectHome().fulfilledTimeStamp).toBe(expectedTime);
});

test('an entry survives a restart during its refetch', async () => {
  phone.server.handlers['GET /home'] = () => new Promise(() => {});
  await refetchHome();

  await restartOffline();

  expect(selectHome().data).toEqual({owner: 'home of mira'});
});

test('an entry survives a restart after its refetch failed', async () => {
  phone.server.handlers['GET /home'] = () =>
    createRefusal(500, 'internal_error');
  await refetchHome();

  await restartOffline();

  expect(selectHome().data).toEqual({owner: 'home of mira'});
});

test('a failed refetch does not rewrite the stored cache', async () => {
  const setItem = jest.mocked(phone.services.storage.setItem).mockClear();
  phone.server.isReachable = false;

  await refetchHome();

  expect(setItem).not.toHaveBeenCalled();
});

test('a failed write is repeated although the data is unchanged', async () => {
  // redux-persist logs the failure.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest
    .mocked(phone.services.storage.setItem)
    .mockRejectedValueOnce(new Error('Disk full'));
  phone.server.handlers['GET /home'] = () => [200, {owner: 'changed'}];
  await refetchHome();
  phone.server.isReachable = false;

  await refetchHome();

  expect(phone.storedText).toContain('changed');
});

test('an entry that the server now refuses is not restored', async () => {
  await visitQuery(api.endpoints.getClub, {clubId: 'removed'});
  phone.server.handlers['GET /clubs/removed'] = () =>
    createRefusal(404, 'not_found');
  await visitQuery(api.endpoints.getClub, {clubId: 'removed'});

  await restartOffline();

  expect(selectClub('removed')).toBeUndefined();
});

test('an unused offline entry does not expire', async () => {
  await visitQuery(api.endpoints.getClub, {clubId: 'north'});
  await advanceTime(HOUR_MS);

  await restartOffline();

  expect(selectClub('north')).toBeDefined();
});

test('invalidating its tag does not delete an unused offline entry', async () => {
  await visitQuery(api.endpoints.getClub, {clubId: 'north'});

  phone.dispatch(invalidateTags(['clubs']));

  expect(selectClub('north')).toBeDefined();
});

test('an unused offline entry is refetched when a screen subscribes again', async () => {
  await visitQuery(api.endpoints.getClub, {clubId: 'north'});
  phone.dispatch(invalidateTags(['clubs']));
  phone.server.handlers['GET /clubs/north'] = () => [200, {name: 'Renamed'}];

  await visitQuery(api.endpoints.getClub, {clubId: 'north'});

  expect(selectClub('north')).toEqual({name: 'Renamed'});
});

test.each(['playerPages', 'blockedPlayerPages'] as const)(
  'a visited %s list has data after an offline restart',
  async endpointName => {
    const endpoint = playersApi.endpoints[endpointName];
    await visitQuery(endpoint, {});

    await restartOffline();

    expect(endpoint.select({})(phone.state).data).toBeDefined();
  },
);

test('a player search is not stored', async () => {
  await visitQuery(playersApi.endpoints.playerPages, {query: 'Tomasz'});

  expect(phone.storedText).not.toContain('Tomasz');
});

test('other endpoints are not stored', async () => {
  await visitQuery(api.endpoints.searchPlayers, {query: 'Tom'});

  expect(phone.storedText).not.toContain('searchPlayers');
});

test('sign-out leaves nothing of the account in storage', async () => {
  await phone.dispatch(signOut());
  await advanceTime(WRITE_DELAY_MS);

  expect(phone.storedText).not.toContain('mira');
});

test('an expired session keeps the cache', async () => {
  phone.server.expireTokens('all');
  await refetchHome();

  await phone.restart();

  expect(phone.state.session.status).toBe('expired');
  expect(selectHome().data).toBeDefined();
});

test('a second account sees nothing of the first account’s cache', async () => {
  phone.server.expireTokens('all');
  await refetchHome();
  phone.server.isReachable = false;

  await phone.signIn('nina');

  expect(JSON.stringify(phone.state) + phone.storedText).not.toContain('mira');
});

function setStoredCacheVersion(version: number) {
  const {values} = phone.services.storage;
  const cache = JSON.parse(values.get('persist:cache'));
  values.set(
    'persist:cache',
    JSON.stringify({...cache, _persist: JSON.stringify({version})}),
  );
}

test('a cache written for other API schemas is discarded', async () => {
  setStoredCacheVersion(0);

  await restartOffline();

  expect(selectHome().data).toBeUndefined();
});

test('a cache written by Cueline 1.0.0 is restored', async () => {
  setStoredCacheVersion(2076881108);

  await restartOffline();

  expect(selectHome().data).toEqual({owner: 'home of mira'});
});

describe('beyond the size limit', () => {
  beforeEach(async () => {
    for (const clubId of ['oldest', 'middle', 'newest']) {
      phone.server.handlers[`GET /clubs/${clubId}`] = () => [
        200,
        {name: '"Я'.repeat(100_000)},
      ];
      await visitQuery(api.endpoints.getClub, {clubId});
    }
  });

  test('the stored value stays within the limit', () => {
    const storedCache = phone.services.storage.values.get('persist:cache');

    expect(Buffer.byteLength(storedCache)).toBeLessThan(MAX_CACHE_BYTES);
  });

  test('the oldest visited entry is dropped, not a prefetched one', async () => {
    await restartOffline();

    expect(selectClub('oldest')).toBeUndefined();
    expect(selectClub('newest')).toBeDefined();
    expect(selectHome().data).toBeDefined();
  });
});
