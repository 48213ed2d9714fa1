import dayjs, {type Dayjs} from 'dayjs';
import 'dayjs/locale/ru';
import relativeTime from 'dayjs/plugin/relativeTime';

import {getLanguage, translateMessage} from './translate';

dayjs.extend(relativeTime);

/** An ISO 8601 string, a Unix time in milliseconds or a Date. */
type DateInput = string | number | Date;

const ADJACENT_DAY_KEYS = [
  [-1, 'common.yesterday'],
  [0, 'common.today'],
  [1, 'common.tomorrow'],
] as const;

function localizeDate(value: DateInput): Dayjs {
  return dayjs(value).locale(getLanguage());
}

/** "8 Jan", with the year when it is not the current one. */
export function formatDate(value: DateInput): string {
  const date = localizeDate(value);
  return date.format(date.isSame(dayjs(), 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** "8 Jan", in any year. */
export function formatDayAndMonth(value: DateInput): string {
  return localizeDate(value).format('D MMM');
}

/** "8 January 1990". */
export function formatLongDate(value: DateInput): string {
  return localizeDate(value).format('D MMMM YYYY');
}

/** "Jan". */
export function formatMonth(value: DateInput): string {
  return localizeDate(value).format('MMM');
}

/** "Jan 2027". */
export function formatMonthAndYear(value: DateInput): string {
  return localizeDate(value).format('MMM YYYY');
}

/** "19:30", in the phone's time zone. */
export function formatTime(value: DateInput): string {
  return localizeDate(value).format('HH:mm');
}

function formatAdjacentDay(value: DateInput): string | undefined {
  const adjacentDay = ADJACENT_DAY_KEYS.find(([dayOffset]) =>
    dayjs().add(dayOffset, 'day').isSame(value, 'day'),
  );
  return adjacentDay && translateMessage(adjacentDay[1]);
}

/** "Yesterday", "Today", "Tomorrow" or "8 Jan". */
export function formatDay(value: DateInput): string {
  return formatAdjacentDay(value) ?? formatDate(value);
}

/** "Yesterday", "Today", "Tomorrow" or "Fri 8 Jan". */
export function formatWeekday(value: DateInput): string {
  // Russian abbreviates weekdays to two letters, which dayjs writes in lower case.
  const weekday = localizeDate(value).format(
    getLanguage() === 'ru' ? 'dd' : 'ddd',
  );
  const label = weekday.charAt(0).toUpperCase() + weekday.slice(1);
  return formatAdjacentDay(value) ?? `${label} ${formatDate(value)}`;
}

/** "Tomorrow, 19:30". */
export function formatDateTime(value: DateInput): string {
  return `${formatDay(value)}, ${formatTime(value)}`;
}

/** "in 2 days" or "3 hours ago". */
export function formatRelativeTime(value: DateInput): string {
  return localizeDate(value).fromNow();
}
