import {randomUUID} from 'node:crypto';

import type {Page} from '@playwright/test';

import type {Match, MatchPage} from '@/data/api';

import type {TestUser} from '../harness';

/** Reports a 5–3 win at Pool through the API. */
export function reportMatch(
  reporter: TestUser,
  opponent: TestUser,
  fields = {},
) {
  return reporter.api.post<Match>('/matches', {
    id: randomUUID(),
    gameType: 'pool',
    opponentId: opponent.id,
    framesWon: 5,
    framesLost: 3,
    ...fields,
  });
}

export async function createConfirmedMatch(
  reporter: TestUser,
  opponent: TestUser,
  fields = {},
) {
  const match = await reportMatch(reporter, opponent, fields);
  return opponent.api.post<Match>(`/matches/${match.id}/confirm`);
}

export async function listMatches(user: TestUser) {
  return (await user.api.get<MatchPage>('/matches')).items;
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name});
}

export async function chooseOpponent(page: Page, opponent: TestUser) {
  await getButton(page, 'Choose opponent').first().click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('searchbox').fill(opponent.displayName);
  await sheet.getByRole('button', {name: opponent.displayName}).click();
}

export async function addFrames(
  page: Page,
  player: TestUser,
  frameCount: number,
) {
  for (let index = 0; index < frameCount; index++) {
    await getButton(page, `Add a frame for ${player.displayName}`).click();
  }
}

/** Waits until the preview's storage contains every one of `texts`, so that a restart finds them. */
export async function waitUntilStored(page: Page, ...texts: string[]) {
  await page.waitForFunction(expectedTexts => {
    const storedText = JSON.stringify([{...sessionStorage}, {...localStorage}]);
    return expectedTexts.every(text => storedText.includes(text));
  }, texts);
}
