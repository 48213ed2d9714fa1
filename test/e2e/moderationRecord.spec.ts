import {API_URL, expect, test, type TestUser} from '../harness';
import {createConfirmedMatch, getButton} from './matchSteps';
import {
  applyAction,
  chooseAction,
  createDispute,
  MODERATOR_REASON,
  submitReason,
  suspendPlayer,
} from './moderationSteps';

function getRecordPath(player: TestUser) {
  return `/moderation/players/${player.id}`;
}

async function uploadPhoto(player: TestUser, image: Buffer) {
  const body = new FormData();
  body.append('photo', new Blob([new Uint8Array(image)]), 'photo.png');
  const response = await fetch(`${API_URL}/me/photo`, {
    method: 'PUT',
    headers: {Authorization: `Bearer ${player.tokens.accessToken}`},
    body,
  });
  expect(response.status, 'status of the photo upload').toBe(200);
}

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
  await applyAction(page, 'Take action', 'Suspend');

  await expect(
    playerPage.getByText(`Reason: ${MODERATOR_REASON}`),
  ).toBeVisible();
  await expect(getButton(playerPage, 'Record match')).toBeDisabled();
});

test('a lifted suspension lets the player record again', async ({
  createUser,
  openApp,
}) => {
  const [moderator, player] = [
    await createUser({role: 'moderator'}),
    await createUser(),
  ];
  await suspendPlayer(moderator, player);
  const page = await openApp(moderator, getRecordPath(player));
  const playerPage = await openApp(player, '/');
  await expect(getButton(playerPage, 'Record match')).toBeDisabled();

  await applyAction(page, 'Take action', 'Lift the suspension');

  await expect(getButton(playerPage, 'Record match')).toBeEnabled();
});

test('a removed name is replaced on the record', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(
    await createUser({role: 'moderator'}),
    getRecordPath(await createUser()),
  );

  await applyAction(page, 'Take action', 'Remove the name');

  await expect(getButton(page, /^Player \d+ Joined/)).toBeVisible();
});

test('a removed photo leaves the record', async ({
  createUser,
  createDevice,
}) => {
  const player = await createUser();
  const page = await createDevice(await createUser({role: 'moderator'}));
  await uploadPhoto(player, await page.screenshot());
  await page.goto(getRecordPath(player));
  const photo = page.locator('img[src*="/photos/"]');
  await expect(photo).toHaveCount(1);

  await applyAction(page, 'Take action', 'Remove the photo');

  await expect(photo).toHaveCount(0);
});

test('a reversed penalty gives the reputation back', async ({
  createUser,
  openApp,
}) => {
  const moderator = await createUser({role: 'moderator'});
  const [player, opponent] = [await createUser(), await createUser()];
  const {id} = await createDispute(player, opponent);
  await moderator.api.post(`/moderation/cases/${id}/decision`, {
    kind: 'dispute',
    action: 'uphold_dispute',
    reason: MODERATOR_REASON,
  });
  const page = await openApp(moderator, getRecordPath(player));
  await expect(getButton(page, /Reputation [-−]5/)).toBeVisible();

  await getButton(page, /^Reverse/).click();
  await submitReason(page, 'Reverse the penalty');

  await expect(getButton(page, 'Reputation 0')).toBeVisible();
});

test('only the selected matches are voided', async ({createUser, openApp}) => {
  const player = await createUser();
  for (const displayName of ['Ann', 'Ben', 'Cal']) {
    await createConfirmedMatch(player, await createUser({displayName}));
  }
  const page = await openApp(
    await createUser({role: 'moderator'}),
    getRecordPath(player),
  );

  await getButton(page, 'Select to void').click();
  await page.getByRole('checkbox', {name: /^Ann/}).click();
  await page.getByRole('checkbox', {name: /^Cal/}).click();
  await getButton(page, 'Void 2 matches').click();
  await submitReason(page, 'Void 2 matches');

  await expect(getButton(page, /^(Ann|Cal).*Voided/)).toHaveCount(2);
  await expect(getButton(page, /^Ben Won/)).toBeVisible();
});
