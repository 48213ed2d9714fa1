import {useEffect} from 'react';

import {useLanguage} from '@/i18n';
import {useServices} from '@/services';

import {api, useGetNotificationSettingsQuery} from '../api';
import {useAccount} from '../session/hooks';
import {
  buildMatchReminders,
  buildTournamentReminders,
  replaceReminders,
} from './reminders';
import {useNotificationPermission} from './useNotificationPermission';

/** Keeps one local reminder per upcoming match whose notification category is enabled. */
export function useMatchReminders(): void {
  const {notifications, crashReporter} = useServices();
  const accountId = useAccount().id;
  const language = useLanguage();
  const {status} = useNotificationPermission();
  const settings = useGetNotificationSettingsQuery().data;
  const {upcomingMatches, tournamentMatches} =
    api.endpoints.getHome.useQueryState().data ?? {};

  useEffect(() => {
    // Until both queries have data, the reminders of an earlier launch stay.
    if (
      status !== 'granted' ||
      !settings ||
      !upcomingMatches ||
      !tournamentMatches
    ) {
      return;
    }
    replaceReminders(notifications, [
      ...(settings.invites
        ? buildMatchReminders(upcomingMatches, accountId)
        : []),
      ...(settings.tournaments
        ? buildTournamentReminders(tournamentMatches)
        : []),
    ]).catch(error => crashReporter.reportError(error));
  }, [
    accountId,
    crashReporter,
    language,
    notifications,
    settings,
    status,
    tournamentMatches,
    upcomingMatches,
  ]);
}
