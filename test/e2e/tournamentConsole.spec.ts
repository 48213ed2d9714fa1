import {expect, goOffline, pickDateTime, test} from '../harness';
import {
  chooseOption,
  getMatch,
  getNextStep,
  getSheet,
  pressButton,
  saveScore,
  saveWalkover,
  selectTab,
  submitSheet,
} from './consoleSteps';
import {reportMatch} from './matchSteps';
import {PLAYER_REASON} from './moderationSteps';
import {recordResult, startTournament} from './tournamentSteps';

const guestNames = ['Ada', 'Ben', 'Cy', 'Di'];

test('one tap approves a reported result', async ({createUser, openApp}) => {
  const [organizer, winner, loser] = await Promise.all([
    createUser(),
    createUser(),
    createUser(),
  ]);
  const {path, matches} = await startTournament(organizer, {
    players: [winner, loser],
  });
  const page = await openApp(organizer, `${path}/console`);
  await reportMatch(winner, loser, {tournamentMatchId: matches[0].id});

  await pressButton(getNextStep(page), 'Approve');

  await expect(getNextStep(page)).toContainText('All matches played');
});

test('when both players are absent, neither advances', async ({
  createUser,
  openApp,
}) => {
  const organizer = await createUser();
  const {path} = await startTournament(organizer, {guestNames});
  const page = await openApp(organizer, `${path}/console`);

  await getMatch(page, 'Ada', 'Di').click();
  await saveWalkover(page, 'Both absent');
  await getMatch(page, 'Ben', 'Cy').click();
  await saveScore(page, 'Cy');

  await expect(getNextStep(page)).toContainText('All matches played');
});

test('automatic assignment fills a table as soon as it is free', async ({
  createUser,
  openApp,
}) => {
  const organizer = await createUser();
  const {path} = await startTournament(organizer, {guestNames});
  const page = await openApp(organizer, `${path}/console`);
  const table = page.getByRole('group', {name: 'Table 1'});
  await pressButton(page, 'Set up tables');
  await pressButton(page, 'Increase: Number of tables');
  await page.getByRole('switch', {name: /automatically/}).click();
  await submitSheet(page, 'Save');

  await getMatch(table, 'Ada', 'Di').click();
  await saveScore(page, 'Ada');

  await expect(getMatch(table, 'Ben', 'Cy')).toBeVisible();
});

test('a time set for a round reaches its other matches', async ({
  createUser,
  openApp,
}) => {
  const organizer = await createUser();
  const {path} = await startTournament(organizer, {
    guestNames,
    format: 'round_robin',
  });
  const page = await openApp(organizer, `${path}/console`);

  await selectTab(page, 'Bracket');
  await getMatch(page, 'Ada').click();
  await pressButton(getSheet(page), 'Time');
  await pressButton(getSheet(page), /Expected start/);
  await pickDateTime(page, `${new Date().getFullYear() + 1}-03-06T14:30`);
  await page.getByRole('switch', {name: /whole round/}).click();
  await submitSheet(page, 'Set time');

  await expect(getMatch(page, '14:30')).toHaveCount(2);
});

test('a result that cannot be sent keeps its score', async ({
  createUser,
  openApp,
}) => {
  const organizer = await createUser();
  const {path} = await startTournament(organizer, {guestNames});
  const page = await openApp(organizer, `${path}/console`);
  await getMatch(page, 'Ada', 'Di').click();
  await chooseOption(page, 'Di wins 5–4');
  await goOffline(page);

  await pressButton(getSheet(page), /^Save/);

  await expect(getSheet(page).getByRole('alert')).toBeVisible();
  await expect(page.getByRole('radio', {name: 'Di wins 5–4'})).toBeChecked();
});

test('a player’s scoreboard continues from the organizer’s running score', async ({
  createUser,
  openApp,
}) => {
  const [organizer, ann, ben] = await Promise.all(
    ['Olive', 'Ann', 'Ben'].map(displayName => createUser({displayName})),
  );
  const {path} = await startTournament(organizer, {players: [ann, ben]});
  const consolePage = await openApp(organizer, `${path}/console`);
  await getMatch(consolePage, 'Ann', 'Ben').click();
  await pressButton(consolePage, 'Show a running score');
  await pressButton(consolePage, 'Increase: Ben');
  await submitSheet(consolePage, 'Show in the bracket');

  const playerPage = await openApp(ben, path);
  await pressButton(playerPage, 'Score live');
  await playerPage.getByText('The bracket shows 1–0 for you').waitFor();
  await pressButton(playerPage, 'Start match');
  await pressButton(playerPage, /^Frame to Ben/);

  await expect(getMatch(consolePage, 'Ann 0', 'Ben 2')).toBeVisible();
});

test('the organizer’s score decides a dispute', async ({
  createUser,
  openApp,
}) => {
  const [organizer, ann, ben] = await Promise.all(
    ['Olive', 'Ann', 'Ben'].map(displayName => createUser({displayName})),
  );
  const {path, matches} = await startTournament(organizer, {
    players: [ann, ben],
  });
  const {id} = await reportMatch(ann, ben, {tournamentMatchId: matches[0].id});
  await ben.api.post(`/matches/${id}/dispute`, {reason: PLAYER_REASON});
  const page = await openApp(organizer, `${path}/console`);

  await pressButton(getNextStep(page), 'Decide');
  await saveScore(page, 'Ben', '5–3');
  await selectTab(page, 'Bracket');

  await expect(getMatch(page, 'Ann 3', 'Ben 5, won')).toBeVisible();
});

test('a reopened match is ready to play again', async ({
  createUser,
  openApp,
}) => {
  const organizer = await createUser();
  const {path, matches} = await startTournament(organizer, {guestNames});
  await recordResult(organizer, matches[0], [5, 2]);
  const page = await openApp(organizer, `${path}/console`);

  await selectTab(page, 'Bracket');
  await getMatch(page, 'Ada 5', 'Di 2').click();
  await pressButton(page, 'Reopen to play again');
  await submitSheet(page, 'Confirm change');

  await expect(getMatch(page, 'Ada; Di', 'Ready to play')).toBeVisible();
});

test('a match is called to the table that the organizer chooses', async ({
  createUser,
  openApp,
}) => {
  const organizer = await createUser();
  const {path} = await startTournament(organizer, {guestNames});
  await organizer.api.put(`${path}/tables`, {
    tableCount: 3,
    autoAssignTables: false,
  });
  const page = await openApp(organizer, `${path}/console`);

  await pressButton(page, /Ada vs Di/);
  await pressButton(getSheet(page), 'Table');
  await chooseOption(page, '3');

  await expect(
    getMatch(page.getByRole('group', {name: 'Table 3'}), 'Ada', 'Di'),
  ).toBeVisible();
});
