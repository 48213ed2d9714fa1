import {useEffect} from 'react';

import {useLanguage} from '@/i18n';
import {useServices} from '@/services';

import {useGetNotificationSettingsQuery, useListMatchesQuery} from '../api';
import {useAccount} from '../session/hooks';
import {buildReminder, replaceReminders} from './reminders';
import {useNotificationPermission} from './useNotificationPermission';

// iOS keeps at most 64 pending notifications.
const SCHEDULED_MATCHES = {status: 'scheduled', limit: 60} as const;

/** Keeps one local reminder per scheduled match, unless the player has muted invites. */
export function useMatchReminders(): void {
  const {notifications, crashReporter} = useServices();
  const accountId = useAccount().id;
  const language = useLanguage();
  const {status} = useNotificationPermission();
  const matches = useListMatchesQuery(SCHEDULED_MATCHES).data?.items;
  const isEnabled = useGetNotificationSettingsQuery().data?.invites;

  useEffect(() => {
    // While either query is unanswered, the reminders of an earlier launch stay.
    if (status !== 'granted' || matches === undefined || isEnabled === undefined) {
      return;
    }
    const reminders = isEnabled ? matches.map(match => buildReminder(match, accountId)) : [];
    replaceReminders(notifications, reminders).catch(error => crashReporter.reportError(error));
  }, [accountId, crashReporter, isEnabled, language, matches, notifications, status]);
}
