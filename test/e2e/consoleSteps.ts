import type {Locator, Page} from '@playwright/test';

import {expect} from '../harness';

/** Returns which of two `names` wins their match. */
type WinnerSelector = (names: string[]) => string;

export function pressButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', {name, exact: true}).click();
}

export function selectTab(scope: Page | Locator, name: string) {
  return scope.getByRole('tab', {name, exact: true}).click();
}

export function getSheet(page: Page) {
  return page.getByRole('dialog');
}

export function getNextStep(page: Page) {
  return page.getByRole('region', {name: 'Next step'});
}

/** Presses the button `name` in the open sheet, and waits until the sheet has closed. */
export async function submitSheet(page: Page, name: string | RegExp) {
  await pressButton(getSheet(page), name);
  await getSheet(page).waitFor({state: 'hidden'});
}

/** A match row or bracket card whose label contains `names`, in this order. */
export function getMatch(scope: Page | Locator, ...names: string[]) {
  const name = new RegExp(`^Match \\d+: .*${names.join('.*')}`);
  return scope.getByRole('button', {name});
}

export function chooseOption(page: Page, name: string) {
  return getSheet(page).getByRole('radio', {name, exact: true}).click();
}

export async function saveScore(page: Page, winnerName: string, score = '5–2') {
  await chooseOption(page, `${winnerName} wins ${score}`);
  await submitSheet(page, /^Save/);
}

export async function saveWalkover(page: Page, option: string) {
  await selectTab(getSheet(page), 'Walkover');
  await chooseOption(page, option);
  await submitSheet(page, /^Save/);
}

export async function openEntrant(page: Page, name: string) {
  await selectTab(page, 'Entrants');
  await page.getByRole('searchbox').fill(name);
  await pressButton(page, new RegExp(`^(?!Check in).*${name}`));
}

export async function addGuest(page: Page, name: string) {
  await pressButton(page, 'Add a guest');
  await getSheet(page).getByRole('textbox').fill(name);
  await submitSheet(page, 'Add guest');
}

export async function startFromDraft(page: Page) {
  await pressButton(getNextStep(page), 'Start');
  await submitSheet(page, 'Start tournament');
}

async function readNextStep(page: Page) {
  return (await getNextStep(page).textContent()) ?? '';
}

/** Does what the next-step card proposes until it offers to finish. Returns the number of results entered. */
export async function playRemainingMatches(
  page: Page,
  selectWinner: WinnerSelector,
) {
  let resultCount = 0;
  let step = await readNextStep(page);
  while (!step.endsWith('Finish')) {
    await getNextStep(page).getByRole('button').click();
    if (step.endsWith('Result')) {
      const [, pairing] = step.match(/Match\s\d+(.*)Result$/);
      await saveScore(page, selectWinner(pairing.split(' vs ')));
      resultCount += 1;
    }
    await waitForNewStep(page, step);
    step = await readNextStep(page);
  }
  return resultCount;
}

function waitForNewStep(page: Page, previousStep: string) {
  return expect
    .poll(() => readNextStep(page), {intervals: [20]})
    .toMatch(new RegExp(`^(?!${previousStep}$).*(Result|Call|Finish)$`));
}

export async function finishTournament(page: Page) {
  await pressButton(getNextStep(page), 'Finish');
  await submitSheet(page, 'Finish tournament');
}
