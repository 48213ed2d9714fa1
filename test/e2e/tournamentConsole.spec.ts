import type {TournamentEntryPage} from '@/data/api';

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
import {
  createTournament,
  recordResult,
  startTournament,
} from './tournamentSteps';

const guestNames = ['Ada', 'Ben', 'Cy', 'Di'];

test('a tournament created from the hub is listed there', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser(), '/organizer');

  await selectTab(page, 'My tournaments');
  await pressButton(page, 'Create tournament');
  await page.getByRole('textbox', {name: 'Name'}).fill('Friday Flyer');
  await pressButton(page, 'Create tournament');
  await page.getByRole('alert').click();
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', {name: /Friday Flyer/})).toBeVisible();
});

test('an edited race length shows in the console', async ({
  createUser,
  openApp,
}) => {
  const organizer = await createUser();
  const {path} = await startTournament(organizer, {guestNames});
  const page = await openApp(organizer, `${path}/console`);

  await selectTab(page, 'Setup');
  await pressButton(page, /Edit tournament/);
  await pressButton(page, 'Increase: Race to');
  await pressButton(page, 'Save');

  await expect(
    page.getByRole('button', {name: /Edit tournament/}),
  ).toContainText('Race to 6');
});

test('an entrant moved to seed 1 pushes the others down', async ({
  createUser,
  openApp,
}) => {
  const organizer = await createUser();
  const path = await createTournament(organizer, {guestNames});
  const page = await openApp(organizer, `${path}/console`);

  await selectTab(page, 'Seeds');
  await pressButton(page, /^3.*Cy/);
  await chooseOption(page, '1');

  await expect
    .poll(async () => {
      const {items} = await organizer.api.get<TournamentEntryPage>(
        `${path}/entries`,
      );
      return items.map(entry => entry.displayName);
    })
    .toEqual(['Cy', 'Ada', 'Ben', 'Di']);
});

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
  await winner.api.post('/matches', {
    id: crypto.randomUUID(),
    gameType: 'pool',
    opponentId: loser.id,
    framesWon: 5,
    framesLost: 3,
    tournamentMatchId: matches[0].id,
  });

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

test('a prize added after the finish names its winner', async ({
  createUser,
  openApp,
}) => {
  const organizer = await createUser();
  const {path, matches} = await startTournament(organizer, {
    guestNames: ['Ada', 'Ben'],
  });
  await recordResult(organizer, matches[0], [1, 5]);
  await organizer.api.post(`${path}/finish`);
  const page = await openApp(organizer, `${path}/console`);

  await pressButton(getNextStep(page), 'Prizes');
  await pressButton(page, 'Add a prize');
  await getSheet(page).getByRole('textbox').fill('A new cue');
  await submitSheet(page, 'Save');

  await expect(page.getByRole('button', {name: /A new cue/})).toContainText(
    '1st place · Ben',
  );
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

test('cancelling closes the console', async ({createUser, openApp}) => {
  const organizer = await createUser();
  const page = await openApp(
    organizer,
    `${await createTournament(organizer)}/console`,
  );

  await selectTab(page, 'Setup');
  await pressButton(page, 'Cancel tournament');
  await submitSheet(page, 'Cancel tournament');

  await expect(page.getByText('Matches already played stay')).toBeVisible();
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
