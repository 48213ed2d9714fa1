import dayjs from 'dayjs';

import {translateMessage} from '@/i18n';
import {formatIsoDate} from '@/utils/isoDates';

import type {Season} from '../api';

/** Dates are `YYYY-MM-DD`, in the time zone of the league's city. */
export type SeasonSettings = Pick<
  Season,
  'startDate' | 'endDate' | 'promoteCount' | 'relegateCount'
>;

const DEFAULT_SEASON_WEEKS = 8;
const DEFAULT_MOVEMENT_COUNT = 2;

export function createDefaultSettings(): SeasonSettings {
  const lastDay = dayjs().add(DEFAULT_SEASON_WEEKS, 'week').subtract(1, 'day');
  return {
    startDate: formatIsoDate(new Date()),
    endDate: formatIsoDate(lastDay.toDate()),
    promoteCount: DEFAULT_MOVEMENT_COUNT,
    relegateCount: DEFAULT_MOVEMENT_COUNT,
  };
}

export function validateSettings(settings: SeasonSettings): true | string {
  return (
    settings.startDate <= settings.endDate ||
    translateMessage('leagueConsole.settings.endBeforeStart')
  );
}
