import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import {
  DEVICE_STATE_KEY,
  INITIAL_DEVICE_STATE,
  type DeviceState,
} from '../../dev/fakes/deviceState';
import {
  createTestUser,
  createUniqueName,
  type TestUser,
  type UserOptions,
} from './users';

interface DeviceOptions extends BrowserContextOptions {
  /** Initial permissions and location. Notifications are allowed by default. */
  device?: Partial<DeviceState>;
}

interface Fixtures {
  /** A city that only this test uses. */
  city: string;
  /** Creates a 48-hour-old player in `city`. */
  createUser(options?: UserOptions): Promise<TestUser>;
  /** A new phone, with a session for `user` unless it is null, on which the app has not started. */
  createDevice(user: TestUser | null, options?: DeviceOptions): Promise<Page>;
  /** Starts the app on a new phone at the deep link `path`. */
  openApp(
    user: TestUser | null,
    path?: string,
    options?: DeviceOptions,
  ): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  city: async ({}, provide) => {
    await provide(createUniqueName('Town'));
  },

  createUser: async ({city}, provide) => {
    await provide(options => createTestUser({city, ...options}));
  },

  createDevice: async ({browser}, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: string[] = [];

    await provide(async (user, {device, ...contextOptions} = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const initialState = {
        ...INITIAL_DEVICE_STATE,
        notificationPermission: 'granted',
        tokens: user?.tokens ?? null,
        ...device,
      };
      await context.addInitScript(
        ([key, value]) => {
          if (window.origin !== 'null') {
            sessionStorage[key] ??= value;
          }
        },
        [DEVICE_STATE_KEY, JSON.stringify(initialState)],
      );
      const page = await context.newPage();
      page.on('pageerror', error =>
        uncaughtErrors.push(error.stack ?? error.message),
      );
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },

  openApp: async ({createDevice}, provide) => {
    await provide(async (user, path = '/', options) => {
      const page = await createDevice(user, options);
      await page.goto(path);
      return page;
    });
  },
});
