import {formatTime, translateMessage} from '@/i18n';
import type {LocalNotifications, Reminder} from '@/services';
import {buildDeepLink} from '@/utils/deepLinks';

import type {Match} from '../api';

const REMINDER_ID_PREFIX = 'reminder:';
const REMINDER_LEAD_TIME_MS = 60 * 60 * 1000;

export function isReminderId(id: string): boolean {
  return id.startsWith(REMINDER_ID_PREFIX);
}

export function buildReminder(match: Match, accountId: string): Reminder {
  const opponent = match.playerAId === accountId ? match.playerB : match.playerA;
  const details = [translateMessage(`gameTypes.${match.gameType}`), formatTime(match.playedAt), match.club?.name];
  return {
    id: REMINDER_ID_PREFIX + match.id,
    title: translateMessage('inbox.reminder', {name: opponent.displayName}),
    body: details.filter(Boolean).join(' · '),
    link: buildDeepLink(`matches/${match.id}`),
    scheduledAt: Date.parse(match.playedAt) - REMINDER_LEAD_TIME_MS,
  };
}

/** Makes `reminders` the only ones that are scheduled on the device. */
export async function replaceReminders(notifications: LocalNotifications, reminders: readonly Reminder[]): Promise<void> {
  const scheduledIds = await notifications.listReminderIds();
  const obsoleteIds = scheduledIds.filter(id => !reminders.some(reminder => reminder.id === id));
  await Promise.all([
    ...obsoleteIds.map(id => notifications.cancelReminder(id)),
    ...reminders.map(reminder => notifications.scheduleReminder(reminder)),
  ]);
}
