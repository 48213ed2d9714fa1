import {expect, test, type TestUser} from '../harness';
import {
  createConfirmedMatch,
  getButton,
  listMatches,
  reportMatch,
} from './matchSteps';
import {
  applyAction,
  chooseAction,
  createDispute,
  MODERATOR_REASON,
  PLAYER_REASON,
  submitReason,
} from './moderationSteps';

async function listPoolRatings(...users: TestUser[]) {
  const profiles = await Promise.all(
    users.map(user => user.api.get(`/players/${user.id}`)),
  );
  return profiles.map(
    ({ratings}) => ratings.find(({gameType}) => gameType === 'pool').value,
  );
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

  await applyAction(page, 'Decide', 'Uphold the dispute');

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

test('a player who opens the moderation link is turned away', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser(), '/moderation');

  await expect(page.getByText('Moderators only')).toBeVisible();
});
