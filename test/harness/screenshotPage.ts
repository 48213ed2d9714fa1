import AxeBuilder from '@axe-core/playwright';
import {expect, type Page, type Request} from '@playwright/test';

import {API_URL} from './urls';

const IDLE_INTERVAL_MS = 400;
const MAX_VIEWPORT_HEIGHT = 2600;
const SESSION_PATH_PATTERN = /^\/(health$|me$|auth\/|socket\.io)/;

/** Rules for web documents that have no counterpart in a phone app. */
const WEB_ONLY_RULES = ['scrollable-region-focusable', 'bypass'];

function isScreenRequest(url: URL) {
  return url.origin === API_URL && !SESSION_PATH_PATTERN.test(url.pathname);
}

/** Leaves requests unanswered, by default all except the session and connectivity requests. */
export function stallRequests(
  page: Page,
  url: Parameters<Page['route']>[0] = isScreenRequest,
) {
  return page.route(url, route => {
    stalledRequests.add(route.request());
  });
}

/** Answers requests with status 500, by default all except the session and connectivity requests. */
export function failRequests(
  page: Page,
  url: Parameters<Page['route']>[0] = isScreenRequest,
) {
  return page.route(url, route =>
    route.fulfill({status: 500, headers: {'Access-Control-Allow-Origin': '*'}}),
  );
}

const stalledRequests = new WeakSet<Request>();

/** Returns a function that waits until the app has rendered and its requests have finished. */
export function trackActivity(page: Page) {
  const pendingRequests = new Set<Request>();
  page.on('request', request => pendingRequests.add(request));
  page.on('requestfinished', request => pendingRequests.delete(request));
  page.on('requestfailed', request => pendingRequests.delete(request));

  // Digits are ignored, so that a running clock counts as idle.
  const readLayout = () =>
    page.evaluate(async () => {
      await document.fonts.ready;
      await new Promise(requestAnimationFrame);
      const {innerText} = document.body;
      const elementCount = document.querySelectorAll('*').length;
      return elementCount > 30
        ? `${elementCount}${innerText.replace(/\d/g, '')}`
        : null;
    });

  return async function waitUntilIdle() {
    let previousLayout: string | null = null;
    async function isIdle() {
      const isLoading = [...pendingRequests].some(
        request => !stalledRequests.has(request),
      );
      const layout = isLoading ? null : await readLayout();
      const isUnchanged = layout !== null && layout === previousLayout;
      previousLayout = layout;
      return isUnchanged;
    }
    await expect
      .poll(isIdle, {intervals: [IDLE_INTERVAL_MS], message: 'app is idle'})
      .toBe(true);
  };
}

/** Makes the viewport tall enough to show the content of the visible scroll view. */
export async function expandViewport(page: Page) {
  const overflowHeight = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter(element =>
          /auto|scroll/.test(getComputedStyle(element).overflowY),
        )
        .filter(element => !element.closest('[aria-hidden="true"]'))
        .map(element => element.scrollHeight - element.clientHeight),
    ),
  );
  const {width, height} = page.viewportSize();
  await page.setViewportSize({
    width,
    height: Math.min(height + overflowHeight, MAX_VIEWPORT_HEIGHT),
  });
}

export async function listAccessibilityViolations(page: Page) {
  const {violations} = await new AxeBuilder({page})
    .include('#root, [role="dialog"]')
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .disableRules(WEB_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(
      node =>
        `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
    ),
  );
}
