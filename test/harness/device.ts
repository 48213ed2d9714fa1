import {expect, type Page} from '@playwright/test';

import {
  DEVICE_STATE_KEY,
  PUSH_OPEN_EVENT,
  type DeviceState,
} from '../../dev/fakes/deviceState';
import {PREVIEW_URL} from './urls';

/** Tokens, pushes, reminders, shared content and permissions of the simulated phone. */
export function getDeviceState(page: Page): Promise<DeviceState> {
  return page.evaluate(
    key => JSON.parse(sessionStorage[key]),
    DEVICE_STATE_KEY,
  );
}

/** Waits for a displayed push whose title or body matches `pattern`. */
export async function waitForPush(page: Page, pattern: string | RegExp) {
  const findPush = async () =>
    (await getDeviceState(page)).pushes.find(({title, body}) =>
      `${title}\n${body}`.match(pattern),
    );
  await expect.poll(findPush, `push matching ${pattern}`).toBeDefined();
  return findPush();
}

export async function tapPush(page: Page, pattern: string | RegExp) {
  const message = await waitForPush(page, pattern);
  await page.evaluate(
    ({eventName, detail}) =>
      window.dispatchEvent(new CustomEvent(eventName, {detail})),
    {eventName: PUSH_OPEN_EVENT, detail: message},
  );
}

/** Airplane mode. The app's own files stay reachable, so `page.reload()` is an offline restart. */
export async function goOffline(page: Page) {
  // A page that a route fulfils has no loopback address, so it needs this to reach the API later.
  await page
    .context()
    .grantPermissions(['local-network-access'], {origin: PREVIEW_URL});
  await page.route(`${PREVIEW_URL}/**`, async route =>
    route.fulfill({response: await route.fetch()}),
  );
  await page.context().setOffline(true);
}

export async function goOnline(page: Page) {
  await page.context().setOffline(false);
  await page.unroute(`${PREVIEW_URL}/**`);
}

/** Completes the open picker. `value` is `2000-01-31`, `19:30` or `2000-01-31T19:30`, by mode. */
export async function pickDateTime(page: Page, value: string) {
  const dialog = page.locator('#date-time-picker');
  await dialog.locator('input').fill(value);
  await dialog.getByRole('button', {name: 'Done'}).click();
}
