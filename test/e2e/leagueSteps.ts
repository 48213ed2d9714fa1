import type {Page} from '@playwright/test';
import dayjs from 'dayjs';

import type {League, LeagueConsole} from '@/data/api';

import type {TestUser} from '../harness';
import {pressButton, submitSheet} from './consoleSteps';

/** Creates a league whose first season has not started. */
export function createLeague(organizer: TestUser, divisionCount = 1) {
  return organizer.api.post<League>('/leagues', {
    name: 'Thursday Ladder',
    gameType: 'pool',
    divisionCount,
    startDate: dayjs().subtract(1, 'day').format('YYYY-MM-DD'),
    endDate: dayjs().add(30, 'day').format('YYYY-MM-DD'),
  });
}

/** Creates and starts a league whose top division has `players`, in this order. */
export async function createRunningLeague(
  organizer: TestUser,
  players: TestUser[],
  divisionCount = 1,
) {
  const league = await createLeague(organizer, divisionCount);
  for (const {id} of players) {
    await organizer.api.put(`/leagues/${league.id}/entrants/${id}`, {
      division: 1,
    });
  }
  const {seasons} = await organizer.api.get<LeagueConsole>(
    `/leagues/${league.id}/console`,
  );
  for (const {season} of seasons) {
    await organizer.api.post(`/seasons/${season.id}/start`);
  }
  return league;
}

/** Presses the button `name`, then the one of the same name in the sheet that it opens. */
export async function pressAndConfirm(page: Page, name: string) {
  await pressButton(page, name);
  await submitSheet(page, name);
}

export function selectDivision(page: Page, label: string) {
  return page.getByRole('radio', {name: label, exact: true}).click();
}

export function getRow(page: Page, position: string, player: TestUser) {
  const name = new RegExp(`^${position}, ${player.displayName},`);
  return page.getByRole('button', {name});
}

export function createPlayers(
  createUser: () => Promise<TestUser>,
  playerCount: number,
) {
  return Promise.all(Array.from({length: playerCount}, () => createUser()));
}

/** Fills the two sides of the organizer's result form. */
export async function chooseEntrants(page: Page, players: TestUser[]) {
  for (const {displayName} of players) {
    await page
      .getByRole('button', {name: /^Choose player/})
      .first()
      .click();
    await submitSheet(page, new RegExp(displayName));
  }
}
