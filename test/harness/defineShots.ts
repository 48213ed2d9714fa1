import path from 'node:path';

import {expect, type Page} from '@playwright/test';

import * as en from '@/i18n/en';
import * as ru from '@/i18n/ru';

import type {DeviceState} from '../../dev/fakes/deviceState';
import {PROJECT_ROOT} from '../../scripts/lib/settings';
import {goOffline} from './device';
import {test} from './fixtures';
import {
  expandViewport,
  failRequests,
  listAccessibilityViolations,
  stallRequests,
  trackActivity,
} from './screenshotPage';
import {fitText, setFontScale} from './textSize';
import {signInTestUser, type TestUser} from './users';

const STATES = ['loading', 'error', 'offline'] as const;

export interface Shot {
  /** A seeded login such as `olga`, a function that creates a user, or null for signed out. Default: `mira`. */
  user?: string | null | (() => Promise<TestUser>);
  /** The deep link, or a function that looks it up through the API. */
  path: string | ((user: TestUser) => Promise<string>);
  /** `loading` and `error` apply from the start; `offline` applies after the screen has loaded. */
  state?: (typeof STATES)[number];
  device?: Partial<DeviceState>;
  /** Runs once per language; select controls through `messages`. */
  prepare?(context: {
    page: Page;
    user: TestUser;
    messages: typeof en;
  }): Promise<unknown>;
  /** Shows the whole scrollable content. */
  isFullHeight?: boolean;
}

const PHONE = {width: 390, height: 844};
const SMALL_PHONE = {width: 320, height: 640};

// Variants of one language share a page. A `fontScale` alters the DOM, so its variant is the last.
const VARIANTS = [
  {
    name: 'dark',
    language: 'en',
    colorScheme: 'dark',
    viewport: PHONE,
    isAudited: true,
  },
  {
    name: 'light',
    language: 'en',
    colorScheme: 'light',
    viewport: PHONE,
    isAudited: true,
  },
  {name: 'narrow', language: 'en', colorScheme: 'light', viewport: SMALL_PHONE},
  {
    name: 'large-text',
    language: 'en',
    colorScheme: 'dark',
    viewport: PHONE,
    fontScale: 2,
  },
  {name: 'ru', language: 'ru', colorScheme: 'dark', viewport: PHONE},
  {
    name: 'ru-large-text',
    language: 'ru',
    colorScheme: 'dark',
    viewport: PHONE,
    fontScale: 2,
  },
];

const LANGUAGES = {
  en: {locale: 'en-GB', messages: en},
  ru: {locale: 'ru-RU', messages: ru},
};

function isSelected(variantName: string) {
  return (
    process.env.SCREENSHOT_VARIANTS?.split(',').includes(variantName) ?? true
  );
}

function resolveUser({user = 'mira'}: Shot) {
  return typeof user === 'string'
    ? signInTestUser(`${user}@cueline.test`)
    : (user?.() ?? null);
}

async function openShot(
  createDevice,
  shot: Shot,
  language: string,
  colorScheme: string,
) {
  const {locale, messages} = LANGUAGES[language];
  const user = await resolveUser(shot);
  const page = await createDevice(user, {
    locale,
    colorScheme,
    device: shot.device,
    deviceScaleFactor: 2,
  });
  const waitUntilIdle = trackActivity(page);
  if (shot.state === 'loading') {
    await stallRequests(page);
  } else if (shot.state === 'error') {
    await failRequests(page);
  }
  await page.goto(
    typeof shot.path === 'string' ? shot.path : await shot.path(user),
  );
  await waitUntilIdle();
  if (shot.state === 'offline') {
    await goOffline(page);
  }
  await shot.prepare?.({page, user, messages});
  return {page, waitUntilIdle};
}

async function applyVariant({page, waitUntilIdle}, shot: Shot, variant) {
  await page.emulateMedia({colorScheme: variant.colorScheme});
  await page.setViewportSize(variant.viewport);
  await waitUntilIdle();
  if (variant.fontScale) {
    await setFontScale(page, variant.fontScale);
    await waitUntilIdle();
  }
  if (shot.isFullHeight) {
    await expandViewport(page);
    await waitUntilIdle();
  }
  await fitText(page);
}

function defineShot(title: string, shot: Shot, language: string) {
  const variants = VARIANTS.filter(
    variant => variant.language === language && isSelected(variant.name),
  );
  if (variants.length === 0) {
    return;
  }
  test(`${title} (${language})`, async ({createDevice}) => {
    const app = await openShot(
      createDevice,
      shot,
      language,
      variants[0].colorScheme,
    );
    for (const variant of variants) {
      await applyVariant(app, shot, variant);
      await app.page.screenshot({
        path: path.join(
          PROJECT_ROOT,
          'screenshots',
          `${title}.${variant.name}.png`,
        ),
      });
      if (variant.isAudited && isSelected('axe')) {
        const violations = await listAccessibilityViolations(app.page);
        expect.soft(violations, `accessibility, ${variant.name}`).toEqual([]);
      }
    }
  });
}

/** Returns the loading, error and offline shots of one screen, named `<name>-<state>`. */
export function buildStateShots(name: string, shot: Shot) {
  return Object.fromEntries(
    STATES.map(state => [`${name}-${state}`, {...shot, state}]),
  );
}

/** Writes `screenshots/<area>/<name>.<variant>.png` for each entry of `shots`. */
export function defineShots(area: string, shots: Record<string, Shot>) {
  for (const [name, shot] of Object.entries(shots)) {
    for (const language of Object.keys(LANGUAGES)) {
      defineShot(`${area}/${name}`, shot, language);
    }
  }
}
