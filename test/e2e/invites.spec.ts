import type {Invite, InvitePage} from '@/data/api';

import {
  expect,
  getDeviceState,
  pickDateTime,
  tapPush,
  test,
  waitForPush,
} from '../harness';
import {sendInvite, waitForSocket} from './inviteSteps';
import {addFrames, getButton, listMatches} from './matchSteps';

function formatPickerValue(dayOffset: number, time: string) {
  const date = new Date(Date.now() + dayOffset * 24 * 60 * 60 * 1000);
  return `${date.toISOString().slice(0, 10)}T${time}`;
}

test('acceptance 11: an invite arrives as a push that opens it', async ({
  createUser,
  createDevice,
  openApp,
}) => {
  const sender = await createUser({displayName: 'Mira Holt'});
  const recipient = await createUser();
  const recipientPage = await createDevice(recipient);
  await Promise.all([waitForSocket(recipientPage), recipientPage.goto('/')]);
  const senderPage = await openApp(sender, `/players/${recipient.id}`);

  await getButton(senderPage, /^Invite$/).click();
  await getButton(senderPage, 'Send invite').click();
  await tapPush(recipientPage, 'Mira Holt invites you to play');

  await expect(
    recipientPage.getByRole('heading', {name: 'Mira invites you to play'}),
  ).toBeVisible();
  await expect(getButton(recipientPage, 'Counter')).toBeVisible();
});

test('with notifications denied, an invite shows on Home and in the badge until it is seen', async ({
  createUser,
  createDevice,
}) => {
  const recipient = await createUser();
  const page = await createDevice(recipient, {
    device: {notificationPermission: 'denied'},
  });
  await Promise.all([waitForSocket(page), page.goto('/')]);

  await sendInvite(await createUser({displayName: 'Mira Holt'}), recipient);

  await expect(getButton(page, /Mira Holt invites you to play/)).toBeVisible();
  await getButton(page, 'Inbox, 1 new').click();
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Inbox$/)).toBeVisible();
});

test('a counter-offer becomes a scheduled match and then its result', async ({
  createUser,
  openApp,
}) => {
  const sender = await createUser({displayName: 'Mira Holt'});
  const recipient = await createUser({displayName: 'Tom Reyes'});
  const invite = await sendInvite(sender, recipient);
  const page = await openApp(recipient, `/invites/${invite.id}`);

  await getButton(page, 'Counter').click();
  await getButton(page, 'Date and time').click();
  await pickDateTime(page, formatPickerValue(4, '20:15'));
  await getButton(page, 'Send counter-offer').click();
  await expect(
    page.getByRole('heading', {name: 'Waiting for Mira'}),
  ).toBeVisible();

  const {items} = await sender.api.get<InvitePage>('/invites');
  const {matchId} = await sender.api.post<Invite>(
    `/invites/${items[0].id}/accept`,
  );
  await waitForPush(page, 'Mira Holt accepted your invite');
  await expect
    .poll(async () => (await getDeviceState(page)).reminders)
    .toMatchObject([{body: 'Pool · 20:15'}]);

  await getButton(page, 'Record result').click();
  await addFrames(page, recipient, 2);
  await getButton(page, 'Send to Mira to confirm').click();

  await expect
    .poll(() => listMatches(sender))
    .toMatchObject([
      {id: matchId, status: 'pending_confirmation', winnerId: recipient.id},
    ]);
  await expect
    .poll(async () => (await getDeviceState(page)).reminders)
    .toEqual([]);
});
