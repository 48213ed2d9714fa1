import type {Page} from '@playwright/test';

import type {Match} from '@/data/api';

import type {TestUser} from '../harness';
import {getButton, reportMatch} from './matchSteps';

export const PLAYER_REASON = 'I won that match 5–3.';
export const MODERATOR_REASON = 'Checked with the club.';

export async function chooseAction(
  page: Page,
  menuLabel: string,
  label: string,
) {
  await getButton(page, menuLabel).click();
  await page.getByRole('dialog').getByRole('button', {name: label}).click();
}

export async function submitReason(page: Page, label: string) {
  await page.getByRole('textbox', {name: 'Reason'}).fill(MODERATOR_REASON);
  await page
    .getByRole('dialog')
    .getByRole('button', {name: label, exact: true})
    .click();
}

/** Chooses the action `label` in the menu `menuLabel`, and submits it with a reason. */
export async function applyAction(
  page: Page,
  menuLabel: string,
  label: string,
) {
  await chooseAction(page, menuLabel, label);
  await submitReason(page, label);
}

export function suspendPlayer(moderator: TestUser, player: TestUser) {
  return moderator.api.post(`/moderation/players/${player.id}/actions`, {
    action: 'suspend',
    reason: MODERATOR_REASON,
  });
}

export async function createDispute(reporter: TestUser, opponent: TestUser) {
  const {id} = await reportMatch(reporter, opponent);
  return opponent.api.post<Match>(`/matches/${id}/dispute`, {
    reason: PLAYER_REASON,
  });
}
