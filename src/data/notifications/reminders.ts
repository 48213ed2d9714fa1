import {formatTime, translateMessage} from '@/i18n';
import type {LocalNotifications, Reminder} from '@/services';
import {buildDeepLink} from '@/utils/deepLinks';

import type {ClubSummary, GameType, Home} from '../api';

const REMINDER_ID_PREFIX = 'reminder:';
const REMINDER_LEAD_TIME_MS = 60 * 60 * 1000;

interface UpcomingMatch {
  id: string;
  opponentName: string;
  gameType: GameType;
  startsAt: string;
  club: ClubSummary | null;
  path: string;
}

export function isReminderId(id: string): boolean {
  return id.startsWith(REMINDER_ID_PREFIX);
}

function buildReminder({
  id,
  opponentName,
  gameType,
  startsAt,
  club,
  path,
}: UpcomingMatch): Reminder {
  const details = [
    translateMessage(`gameTypes.${gameType}`),
    formatTime(startsAt),
    club?.name,
  ];
  return {
    id: REMINDER_ID_PREFIX + id,
    title: translateMessage('inbox.reminder', {name: opponentName}),
    body: details.filter(Boolean).join(' · '),
    link: buildDeepLink(path),
    scheduledAt: Date.parse(startsAt) - REMINDER_LEAD_TIME_MS,
  };
}

export function buildMatchReminders(
  matches: Home['upcomingMatches'],
  accountId: string,
): Reminder[] {
  return matches.map(match =>
    buildReminder({
      ...match,
      opponentName: (match.playerAId === accountId
        ? match.playerB
        : match.playerA
      ).displayName,
      startsAt: match.playedAt,
      path: `matches/${match.id}`,
    }),
  );
}

/** Tournament matches without a time get no reminder. */
export function buildTournamentReminders(
  matches: Home['tournamentMatches'],
): Reminder[] {
  return matches.flatMap(({tournament, match, opponent}) =>
    match.scheduledAt === null
      ? []
      : buildReminder({
          ...tournament,
          id: match.id,
          opponentName: opponent.displayName,
          startsAt: match.scheduledAt,
          path: `tournaments/${tournament.id}`,
        }),
  );
}

/** Makes `reminders` the only ones that are scheduled on the device. */
export async function replaceReminders(
  notifications: LocalNotifications,
  reminders: readonly Reminder[],
): Promise<void> {
  const scheduledIds = await notifications.listReminderIds();
  const obsoleteIds = scheduledIds.filter(
    id => !reminders.some(reminder => reminder.id === id),
  );
  await Promise.all([
    ...obsoleteIds.map(id => notifications.cancelReminder(id)),
    ...reminders.map(reminder => notifications.scheduleReminder(reminder)),
  ]);
}
