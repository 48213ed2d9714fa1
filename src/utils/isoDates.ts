import dayjs from 'dayjs';

/** Returns the local calendar day of `date` as `YYYY-MM-DD`. */
export function formatIsoDate(date: Date): string {
  return dayjs(date).format('YYYY-MM-DD');
}

/** Returns local midnight of `isoDate`. `new Date(isoDate)` would return midnight in UTC. */
export function parseIsoDate(isoDate: string): Date {
  return dayjs(isoDate).toDate();
}
