import dayjs from 'dayjs';

const DEFAULT_HOUR = 19;
const MINIMUM_NOTICE_MINUTES = 60;
const SUGGESTED_DAY_COUNT = 7;
const SUGGESTED_HOURS = [17, 18, 19, 20, 21];
const MAXIMUM_LEAD_DAYS = 90;

/** Returns the next 19:00 that leaves the opponent an hour to answer. */
export function getDefaultTime(currentTime: Date): Date {
  const evening = dayjs(currentTime).hour(DEFAULT_HOUR).startOf('hour');
  const hasNotice =
    evening.diff(currentTime, 'minute') >= MINIMUM_NOTICE_MINUTES;
  return (hasNotice ? evening : evening.add(1, 'day')).toDate();
}

export function getLatestTime(currentTime: Date): Date {
  return dayjs(currentTime).add(MAXIMUM_LEAD_DAYS, 'day').toDate();
}

/** Returns the time of day of `time` on each day of the week that starts at `currentTime`. */
export function listDayOptions(time: Date, currentTime: Date): Date[] {
  const timeToday = dayjs(currentTime)
    .hour(time.getHours())
    .minute(time.getMinutes())
    .startOf('minute');
  return Array.from({length: SUGGESTED_DAY_COUNT}, (_item, index) =>
    timeToday.add(index, 'day').toDate(),
  );
}

/** Returns the usual playing hours on the day of `time` that are after `currentTime`. */
export function listHourOptions(time: Date, currentTime: Date): Date[] {
  return SUGGESTED_HOURS.map(hour =>
    dayjs(time).hour(hour).startOf('hour').toDate(),
  ).filter(option => option > currentTime);
}
