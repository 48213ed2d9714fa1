import {anonymousApi, expect, test} from '../harness';
import {
  addFrames,
  chooseOpponent,
  createConfirmedMatch,
  getButton,
  listMatches,
  reportMatch,
} from './matchSteps';

async function getPoolRating(user) {
  const {ratings} = await user.api.get(`/players/${user.id}`);
  return ratings.find(({gameType}) => gameType === 'pool').value;
}

test('acceptance 2: a 5–3 win recorded on one phone and confirmed on another makes 1220 and 1180', async ({
  createUser,
  openApp,
}) => {
  const [winner, loser] = [await createUser(), await createUser()];
  const winnerPage = await openApp(winner, '/record');
  const loserPage = await openApp(loser, '/matches');
  await expect(loserPage.getByText('No matches yet.')).toBeVisible();

  await chooseOpponent(winnerPage, loser);
  await addFrames(winnerPage, winner, 5);
  await addFrames(winnerPage, loser, 3);
  await expect(winnerPage.getByText('1200 → 1220 +20')).toBeVisible();
  await getButton(winnerPage, /^Send to/).click();
  await getButton(loserPage, /Needs your answer/).click();
  await getButton(loserPage, /^Confirm$/).click();

  await expect(getButton(winnerPage, /1200 →\s*1220\s*\+20/)).toBeVisible();
  await expect(getButton(loserPage, /1200 →\s*1180\s*−20/)).toBeVisible();
});

test('acceptance 3: a result is still pending after 71 hours', async ({
  createUser,
  openApp,
}) => {
  const [reporter, opponent] = [await createUser(), await createUser()];
  const match = await reportMatch(reporter, opponent);

  await anonymousApi.post(`/dev/matches/${match.id}/backdate`, {hours: 71});
  const page = await openApp(reporter, `/matches/${match.id}`);

  await expect(page.getByText('Pending', {exact: true})).toBeVisible();
  await expect(page.getByText('it confirms itself in an hour')).toBeVisible();
  expect([
    await getPoolRating(reporter),
    await getPoolRating(opponent),
  ]).toEqual([1200, 1200]);
});

test('acceptance 5: the fourth match of a pair in a week is unrated', async ({
  createUser,
  openApp,
}) => {
  const [reporter, opponent] = [await createUser(), await createUser()];
  for (let index = 0; index < 3; index++) {
    await createConfirmedMatch(reporter, opponent);
  }
  const page = await openApp(
    reporter,
    `/record?opponentId=${opponent.id}&framesWon=5&framesLost=3`,
  );

  await expect(page.getByText('This match will be unrated')).toBeVisible();
  await getButton(page, /^Send to/).click();
  await expect(page.getByText('Pending', {exact: true})).toBeVisible();
  const [match] = await listMatches(reporter);
  const confirmedMatch = await opponent.api.post(
    `/matches/${match.id}/confirm`,
  );

  await expect(page.getByText('This match was unrated')).toBeVisible();
  expect(confirmedMatch).toMatchObject({
    rated: false,
    ratingDeltaA: null,
    ratingDeltaB: null,
  });
});

test('a dispute needs a reason of at least 10 characters', async ({
  createUser,
  openApp,
}) => {
  const [reporter, opponent] = [await createUser(), await createUser()];
  const match = await reportMatch(reporter, opponent);
  const page = await openApp(opponent, `/matches/${match.id}/confirm`);
  const reasonField = page.getByRole('textbox', {name: 'What’s wrong?'});

  await getButton(page, /^Dispute$/).click();
  await reasonField.fill('Wrong');
  await getButton(page, 'Send dispute').click();
  await expect(page.getByText('Write at least 10 characters.')).toBeVisible();
  await reasonField.fill('I won this match 5–3');
  await getButton(page, 'Send dispute').click();

  await expect(page.getByText('This result is disputed')).toBeVisible();
});

test('a possible duplicate can be sent as a separate match', async ({
  createUser,
  openApp,
}) => {
  const [player, opponent] = [await createUser(), await createUser()];
  await reportMatch(opponent, player);
  const page = await openApp(
    player,
    `/record?opponentId=${opponent.id}&framesWon=2&framesLost=1`,
  );

  await getButton(page, 'Send to Player to confirm').click();
  await getButton(page, 'This is a different match').click();

  await expect(
    page.getByText(`Waiting for ${opponent.displayName}`),
  ).toBeVisible();
  expect(await listMatches(player)).toHaveLength(2);
});

test('the reporter withdraws a pending result', async ({
  createUser,
  openApp,
}) => {
  const [reporter, opponent] = [await createUser(), await createUser()];
  const match = await reportMatch(reporter, opponent);
  const page = await openApp(reporter, `/matches/${match.id}`);

  await getButton(page, 'Withdraw result').click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Withdraw result'})
    .click();

  await expect(
    page.getByText('Cancelled', {exact: true}).first(),
  ).toBeVisible();
});

test('a tournament match scored live shows in the bracket and is reported to it', async ({
  createUser,
  openApp,
}) => {
  const [organizer, player, opponent] = [
    await createUser(),
    await createUser(),
    await createUser(),
  ];
  const {id} = await organizer.api.post('/tournaments', {
    name: 'Winter Open',
    gameType: 'snooker',
    format: 'single_elim',
    scope: 'local',
    maxEntrants: 4,
    raceTo: 1,
    startsAt: new Date(Date.now() + 3_600_000).toISOString(),
  });
  await opponent.api.post(`/tournaments/${id}/entries`);
  await player.api.post(`/tournaments/${id}/entries`);
  await organizer.api.post(`/tournaments/${id}/bracket`);
  await organizer.api.post(`/tournaments/${id}/start`);
  const getFinal = async () =>
    (await organizer.api.get(`/tournaments/${id}/bracket`)).matches[0];
  const tournamentMatchId = (await getFinal()).id;
  const page = await openApp(
    player,
    `/live?tournamentMatchId=${tournamentMatchId}`,
  );
  await expect(page.getByText('Tournament match · Winter Open')).toBeVisible();

  await getButton(page, 'Start match').click();
  await getButton(page, `Frame to ${player.displayName}`).click();
  await expect.poll(getFinal).toMatchObject({
    playerBId: player.id,
    provisionalFramesB: 1,
    winnerId: null,
  });
  await getButton(page, 'Record result').click();
  await getButton(page, /^Send to/).click();

  await expect(
    page.getByText(`Waiting for ${opponent.displayName}`),
  ).toBeVisible();
  expect(await listMatches(player)).toMatchObject([
    {tournamentMatchId, gameType: 'snooker'},
  ]);
});
