import type {Page} from '@playwright/test';

import type {Club} from '@/data/api';
import {linking} from '@/navigation/linking';
import {darkColors, lightColors} from '@/theme/colors';

import {expect, test, type TestUser} from '../harness';
import {startGuestTournament} from '../harness/publicPages';
import {sendInvite} from './inviteSteps';
import {createRunningLeague} from './leagueSteps';
import {createConfirmedMatch, reportMatch} from './matchSteps';

function convertToRgb(hexColor: string) {
  const channels = hexColor.match(/\w\w/g).map(digits => parseInt(digits, 16));
  return `rgb(${channels.join(', ')})`;
}

const LIGHT_ONLY_COLORS = Object.values(lightColors)
  .filter(
    color =>
      color.startsWith('#') && !Object.values(darkColors).includes(color),
  )
  .map(convertToRgb);

/** Lists the path pattern of every route in a linking configuration. */
function listPathPatterns(screens: object): string[] {
  return Object.values(screens).flatMap(screen =>
    screen.screens ? listPathPatterns(screen.screens) : (screen.path ?? screen),
  );
}

/** Creates data for every screen, and returns a value for each route parameter. */
async function createRouteParameters(
  user: TestUser,
  opponent: TestUser,
  stranger: TestUser,
) {
  await createConfirmedMatch(user, opponent);
  const disputedMatch = await reportMatch(opponent, stranger);
  await stranger.api.post(`/matches/${disputedMatch.id}/dispute`, {
    reason: 'That is not the score we played.',
  });
  return {
    caseId: disputedMatch.id,
    clubId: (await user.api.post<Club>('/dev/clubs', {name: 'Alpha Hall'})).id,
    inviteId: (await sendInvite(opponent, user)).id,
    kind: 'dispute',
    leagueId: (await createRunningLeague(user, [user, opponent])).id,
    matchId: (await reportMatch(opponent, user, {isSeparateMatch: true})).id,
    opponentId: opponent.id,
    playerId: opponent.id,
    seasonNumber: '1',
    tournamentId: (await startGuestTournament(user, ['Ann Lee', 'Bob Ray'])).id,
  };
}

/** Navigates as the browser's history does, which is much faster than restarting the app. */
async function openScreen(page: Page, path: string) {
  const previousText = await page.locator('#root').innerText();
  await page.evaluate(url => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await expect
    .poll(() => page.locator('#root').innerText(), path)
    .not.toBe(previousText);
  await expect(
    page.getByRole('progressbar', {name: 'Loading'}),
    path,
  ).toHaveCount(0);
}

function listColors(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('#root *')].flatMap(element => {
      const {color, backgroundColor, borderTopColor, fill, stroke} =
        getComputedStyle(element);
      return element.checkVisibility()
        ? [color, backgroundColor, borderTopColor, fill, stroke]
        : [];
    }),
  );
}

async function expectSwitchToDark(page: Page, screenName: string) {
  const listLightColors = async () =>
    (await listColors(page)).filter(color => LIGHT_ONLY_COLORS.includes(color));
  await page.emulateMedia({colorScheme: 'light'});
  await expect
    .poll(listLightColors, screenName)
    .toContain(convertToRgb(lightColors.background));

  await page.emulateMedia({colorScheme: 'dark'});

  await expect.poll(listLightColors, screenName).toEqual([]);
  expect(await listColors(page), screenName).toContain(
    convertToRgb(darkColors.text),
  );
}

test('acceptance 12: every screen turns dark with the system', async ({
  createUser,
  openApp,
}) => {
  test.slow();
  const user = await createUser({role: 'moderator'});
  const parameters = await createRouteParameters(
    user,
    await createUser(),
    await createUser(),
  );
  const {opponentId, kind, seasonNumber} = parameters;
  const query = new URLSearchParams({opponentId, kind, seasonNumber});
  const page = await openApp(user, '/settings');
  await page.getByRole('tab', {name: 'System', selected: true}).waitFor();

  for (const pattern of listPathPatterns(linking.config.screens)) {
    if (pattern !== 'sign-in') {
      const path = pattern.replace(
        /:(\w+)/g,
        (_text, name) => parameters[name],
      );
      await openScreen(page, `/${path}?${query}`);
      await expectSwitchToDark(page, `/${pattern}`);
    }
  }
});

test('acceptance 12: the sign-in screen turns dark with the system', async ({
  openApp,
}) => {
  await expectSwitchToDark(await openApp(null), '/sign-in');
});
