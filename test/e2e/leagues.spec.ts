import {expect, getDeviceState, goOffline, test} from '../harness';
import {pressButton} from './consoleSteps';
import {
  createPlayers,
  createRunningLeague,
  getRow,
  pressAndConfirm,
} from './leagueSteps';
import {reportMatch, waitUntilStored} from './matchSteps';

test('acceptance 6: from position 15, Challenge shows on 5 but not on 4 or 26', async ({
  createUser,
  openApp,
}) => {
  const players = await createPlayers(createUser, 26);
  const league = await createRunningLeague(players[0], players);
  const viewport = {width: 390, height: 2400};

  const page = await openApp(players[14], `/leagues/${league.id}`, {viewport});

  const getChallenge = (position: number) =>
    page.getByRole('button', {
      name: `Challenge ${players[position - 1].displayName}`,
    });
  await expect(getRow(page, '15th', players[14])).toBeVisible();
  await expect(getRow(page, '4th', players[3])).toBeVisible();
  await expect(getRow(page, '26th', players[25])).toBeVisible();
  await expect(getChallenge(5)).toBeVisible();
  await expect(getChallenge(4)).toHaveCount(0);
  await expect(getChallenge(26)).toHaveCount(0);
});

test("a spectator's table updates without a refresh", async ({
  createUser,
  openApp,
}) => {
  const [spectator, loser, winner] = await createPlayers(createUser, 3);
  const league = await createRunningLeague(loser, [loser, winner]);
  const match = await reportMatch(winner, loser, {
    leagueSeasonId: league.season.id,
  });
  const page = await openApp(spectator, `/leagues/${league.id}`);
  await expect(getRow(page, '2nd', winner)).toBeVisible();

  await loser.api.post(`/matches/${match.id}/confirm`);

  await expect(getRow(page, '1st', winner)).toHaveAccessibleName(/points 3/);
});

test('a player joins from the Leagues tab and challenges an entrant', async ({
  createUser,
  openApp,
}) => {
  const [entrant, newcomer] = await createPlayers(createUser, 2);
  const league = await createRunningLeague(entrant, [entrant]);
  const page = await openApp(newcomer, '/leagues');

  await pressButton(page, /Thursday Ladder/);
  await pressButton(page, 'Join league');
  await pressButton(page, `Challenge ${entrant.displayName}`);
  await pressButton(page, 'Send challenge');

  await expect
    .poll(() => entrant.api.get('/invites'))
    .toMatchObject({items: [{leagueSeasonId: league.season.id}]});
});

test('a visited table opens after an offline restart, marked as stale', async ({
  createUser,
  openApp,
}) => {
  const player = await createUser();
  const league = await createRunningLeague(player, [player]);
  const page = await openApp(player, `/leagues/${league.id}`);
  await expect(getRow(page, '1st', player)).toBeVisible();
  await waitUntilStored(page, 'challengeablePlayerIds');

  await goOffline(page);
  await page.reload();

  await expect(getRow(page, '1st', player)).toBeVisible();
  await expect(page.getByText('Offline · last synced').last()).toBeVisible();
});

test('a league is shared with a link into the app', async ({
  createUser,
  openApp,
}) => {
  const league = await createRunningLeague(await createUser(), []);
  const page = await openApp(await createUser(), `/leagues/${league.id}`);

  await pressButton(page, 'More');
  await pressButton(page, 'Share league');

  await expect
    .poll(async () => (await getDeviceState(page)).shares)
    .toMatchObject([{url: `cueline://leagues/${league.id}`}]);
});

test('a player who leaves is offered to join again', async ({
  createUser,
  openApp,
}) => {
  const [organizer, player] = await createPlayers(createUser, 2);
  const league = await createRunningLeague(organizer, [player]);
  const page = await openApp(player, `/leagues/${league.id}`);

  await pressButton(page, 'More');
  await pressAndConfirm(page, 'Leave league');

  await expect(page.getByRole('button', {name: 'Join league'})).toBeVisible();
  await expect(getRow(page, '1st', player)).toBeHidden();
});
