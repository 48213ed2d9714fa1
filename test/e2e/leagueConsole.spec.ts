import dayjs from 'dayjs';

import {expect, pickDateTime, test} from '../harness';
import {pressButton, submitSheet} from './consoleSteps';
import {
  chooseEntrants,
  createPlayers,
  createRunningLeague,
  getRow,
  pressAndConfirm,
  selectDivision,
} from './leagueSteps';
import {addFrames, reportMatch} from './matchSteps';

test('an organizer changes the last day of a season', async ({
  createUser,
  openApp,
}) => {
  const organizer = await createUser();
  const league = await createRunningLeague(organizer, []);
  const lastDay = dayjs().add(45, 'day');
  const page = await openApp(organizer, `/leagues/${league.id}/console`);

  await pressButton(page, 'Dates and rules');
  await pressButton(page, /^Last day/);
  await pickDateTime(page, lastDay.format('YYYY-MM-DD'));
  await pressButton(page, 'Save');

  await expect(page.getByText(`– ${lastDay.format('D MMM')}`)).toBeVisible();
});

test('an organizer adds a division and moves a player to it', async ({
  createUser,
  openApp,
}) => {
  const [organizer, player] = await createPlayers(createUser, 2);
  const league = await createRunningLeague(organizer, [player]);
  const page = await openApp(organizer, `/leagues/${league.id}/console`);

  await pressButton(page, 'More');
  await pressButton(page, 'Edit league');
  await pressButton(page, 'Increase: Divisions');
  await pressButton(page, 'Save');
  await pressButton(page, `Move or remove ${player.displayName}`);
  await pressAndConfirm(page, 'Move to Division 2');

  await expect(page.getByText('No players yet')).toBeVisible();
  await selectDivision(page, 'Division 2');
  await expect(getRow(page, '1st', player)).toBeVisible();
});

test('a removed player is told why they cannot join', async ({
  createUser,
  openApp,
}) => {
  const [organizer, player] = await createPlayers(createUser, 2);
  const league = await createRunningLeague(organizer, [player]);
  const page = await openApp(organizer, `/leagues/${league.id}/console`);
  const playerPage = await openApp(player, `/leagues/${league.id}`);

  await pressButton(page, `Move or remove ${player.displayName}`);
  await pressAndConfirm(page, 'Remove from league');

  await expect(
    playerPage.getByText('The organizer removed you from this season'),
  ).toBeVisible();
});

test('a result that the organizer cannot approve names its confirmer', async ({
  createUser,
  openApp,
}) => {
  const [organizer, opponent] = await createPlayers(createUser, 2);
  const league = await createRunningLeague(organizer, [organizer, opponent]);
  await reportMatch(organizer, opponent, {leagueSeasonId: league.season.id});

  const page = await openApp(organizer, `/leagues/${league.id}/console`);

  await expect(
    page.getByText(`Only ${opponent.displayName} can confirm`),
  ).toBeVisible();
});

test('an organizer who lost opens the result from the console to answer it', async ({
  createUser,
  openApp,
}) => {
  const [organizer, opponent] = await createPlayers(createUser, 2);
  const league = await createRunningLeague(organizer, [organizer, opponent]);
  const match = await reportMatch(opponent, organizer, {
    leagueSeasonId: league.season.id,
  });
  const page = await openApp(organizer, `/leagues/${league.id}/console`);

  await pressButton(page, 'Confirm or dispute');

  await expect(page).toHaveURL(new RegExp(`/matches/${match.id}/confirm`));
});

test('a possible duplicate can be entered as a separate match', async ({
  createUser,
  openApp,
}) => {
  const [organizer, winner, loser] = await createPlayers(createUser, 3);
  const league = await createRunningLeague(organizer, [winner, loser]);
  await reportMatch(winner, loser, {leagueSeasonId: league.season.id});
  const page = await openApp(organizer, `/leagues/${league.id}/console`);
  await pressButton(page, 'Enter result');
  await chooseEntrants(page, [winner, loser]);
  await addFrames(page, winner, 1);

  await pressButton(page, 'Send for confirmation');
  await submitSheet(page, 'This is a different match');

  await expect(page.getByText('Pending', {exact: true})).toHaveCount(2);
});
