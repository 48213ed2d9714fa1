import type {Page} from '@playwright/test';

import type {Account, Club, Match} from '@/data/api';

import {createUniqueName, expect, test, type TestUser} from '../harness';
import {
  createConfirmedMatch,
  getButton,
  listMatches,
  reportMatch,
} from './matchSteps';

const PLAYER_REASON = 'I won that match 5–3.';
const MODERATOR_REASON = 'Checked with the club.';

async function listPoolRatings(...users: TestUser[]) {
  const profiles = await Promise.all(
    users.map(user => user.api.get(`/players/${user.id}`)),
  );
  return profiles.map(
    ({ratings}) => ratings.find(({gameType}) => gameType === 'pool').value,
  );
}

async function createDispute(reporter: TestUser, opponent: TestUser) {
  const {id} = await reportMatch(reporter, opponent);
  return opponent.api.post<Match>(`/matches/${id}/dispute`, {
    reason: PLAYER_REASON,
  });
}

async function chooseAction(page: Page, menuLabel: string, label: string) {
  await getButton(page, menuLabel).click();
  await page.getByRole('dialog').getByRole('button', {name: label}).click();
}

async function submitReason(page: Page, label: string) {
  await page.getByRole('textbox', {name: 'Reason'}).fill(MODERATOR_REASON);
  await page
    .getByRole('dialog')
    .getByRole('button', {name: label, exact: true})
    .click();
}

test('acceptance 4: a disputed result appears in the Moderation Queue and changes no rating', async ({
  createUser,
  openApp,
}) => {
  const [reporter, opponent] = [await createUser(), await createUser()];
  const match = await reportMatch(reporter, opponent);
  const moderatorPage = await openApp(
    await createUser({role: 'moderator'}),
    '/moderation',
  );
  const opponentPage = await openApp(opponent, `/matches/${match.id}`);

  await getButton(opponentPage, /^Dispute$/).click();
  await opponentPage.getByRole('textbox').fill(PLAYER_REASON);
  await getButton(opponentPage, 'Send dispute').click();

  await expect(opponentPage.getByText('Disputed', {exact: true})).toBeVisible();
  await moderatorPage.getByRole('radio', {name: /^Disputes/}).click();
  await expect(getButton(moderatorPage, opponent.displayName)).toContainText(
    PLAYER_REASON,
  );
  expect(await listPoolRatings(reporter, opponent)).toEqual([1200, 1200]);
});

test('the reporter of an upheld dispute reads the reason and the penalty', async ({
  createUser,
  openApp,
}) => {
  const reporter = await createUser();
  const {id} = await createDispute(reporter, await createUser());
  const page = await openApp(
    await createUser({role: 'moderator'}),
    `/moderation/cases/${id}?kind=dispute`,
  );
  const reporterPage = await openApp(reporter, '/reputation');

  await chooseAction(page, 'Decide', 'Uphold the dispute');
  await submitReason(page, 'Uphold the dispute');

  await expect(getButton(reporterPage, /^Dispute upheld/)).toContainText(
    MODERATOR_REASON,
  );
  await expect(getButton(reporterPage, /^−5/)).toBeVisible();
});

test('a void and a restore show in the player’s history', async ({
  createUser,
  openApp,
}) => {
  const [winner, loser] = [await createUser(), await createUser()];
  const match = await createConfirmedMatch(winner, loser);
  const page = await openApp(
    await createUser({role: 'moderator'}),
    `/matches/${match.id}`,
  );
  const historyRow = getButton(
    await openApp(winner, '/matches'),
    loser.displayName,
  );

  await getButton(page, /^Void/).click();
  await expect(page.getByText('Pool · 1220 → 1200')).toBeVisible();
  await submitReason(page, 'Void');
  await expect(historyRow).toContainText('Voided');

  await getButton(page, /^Restore/).click();
  await submitReason(page, 'Restore');
  await expect(historyRow).toContainText('+20');
});

test('several matches are voided from one report', async ({
  createUser,
  openApp,
}) => {
  const [winner, loser] = [await createUser(), await createUser()];
  await createConfirmedMatch(winner, loser);
  await createConfirmedMatch(winner, loser, {isSeparateMatch: true});
  const report = await loser.api.post('/reports', {
    targetType: 'user',
    targetId: winner.id,
    reason: PLAYER_REASON,
  });
  const page = await openApp(
    await createUser({role: 'moderator'}),
    `/moderation/cases/${report.id}?kind=report`,
  );

  await chooseAction(page, 'Decide', 'Void');
  await getButton(page, 'Select all').click();
  await submitReason(page, 'Void 2 matches');

  await expect
    .poll(async () => (await listMatches(winner)).map(({status}) => status))
    .toEqual(['voided', 'voided']);
});

test('a suspension from the profile makes the player’s app read only', async ({
  createUser,
  openApp,
}) => {
  const player = await createUser();
  const page = await openApp(
    await createUser({role: 'moderator'}),
    `/players/${player.id}`,
  );
  const playerPage = await openApp(player, '/');
  await expect(getButton(playerPage, 'Record match')).toBeEnabled();

  await chooseAction(page, 'More', 'Moderation record');
  await chooseAction(page, 'Take action', 'Suspend');
  await submitReason(page, 'Suspend');

  await expect(
    playerPage.getByText(`Reason: ${MODERATOR_REASON}`),
  ).toBeVisible();
  await expect(getButton(playerPage, 'Record match')).toBeDisabled();
});

test('a club that another moderator rejects leaves the open case screen', async ({
  createUser,
  openApp,
}) => {
  const club = await (
    await createUser()
  ).api.post<Club>('/clubs', {name: 'The Corner Pocket'});
  const colleague = await createUser({role: 'moderator'});
  const page = await openApp(
    await createUser({role: 'moderator'}),
    `/moderation/cases/${club.id}?kind=club`,
  );
  await expect(getButton(page, 'Decide')).toBeVisible();

  await colleague.api.post(`/moderation/cases/${club.id}/decision`, {
    kind: 'club',
    action: 'reject_club',
    reason: MODERATOR_REASON,
  });

  await expect(page.getByText('No longer in the queue')).toBeVisible();
});

test('renaming a city to an existing one offers the merge', async ({
  createUser,
  openApp,
  city,
}) => {
  const misspelledCity = createUniqueName('Town');
  const player = await createUser({city: misspelledCity});
  const page = await openApp(
    await createUser({role: 'moderator'}),
    '/moderation/cities',
  );

  await page.getByRole('searchbox').fill(misspelledCity);
  await chooseAction(page, misspelledCity, 'Edit the city');
  await page.getByRole('textbox', {name: 'Name'}).fill(city);
  await submitReason(page, 'Edit the city');
  await getButton(page, 'Merge into another city').click();

  await expect
    .poll(async () => (await player.api.get<Account>('/me')).city.name)
    .toBe(city);
});

test('a player who opens the moderation link is turned away', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser(), '/moderation');

  await expect(page.getByText('Moderators only')).toBeVisible();
});
