import dayjs from 'dayjs';

import {formatDate, formatMonth, formatMonthAndYear} from '@/i18n';
import type {Interval} from '@/utils/chartGeometry';

const RATING_STEPS = [10, 20, 25, 50, 100, 200, 500];
const LARGEST_RATING_STEP = 1000;
const MAXIMUM_RATING_TICK_COUNT = 5;
const MAXIMUM_TIME_TICK_COUNT = 4;
const MINIMUM_DAYS_FOR_MONTH_TICKS = 62;

export interface TimeTick {
  time: number;
  label: string;
}

/** Returns 2 to 5 round, evenly spaced ratings that enclose the interval. */
export function buildRatingTicks([minimum, maximum]: Interval): number[] {
  const countTicks = (step: number) =>
    Math.ceil(maximum / step) - Math.floor(minimum / step) + 1;
  const step =
    RATING_STEPS.find(size => countTicks(size) <= MAXIMUM_RATING_TICK_COUNT) ??
    LARGEST_RATING_STEP;
  const firstTick = Math.floor(minimum / step) * step;
  return Array.from(
    {length: Math.max(countTicks(step), 2)},
    (_item, index) => firstTick + index * step,
  );
}

function selectTimeFormat(dayCount: number): (time: number) => string {
  if (dayCount < MINIMUM_DAYS_FOR_MONTH_TICKS) {
    return formatDate;
  }
  return dayCount > 366 ? formatMonthAndYear : formatMonth;
}

/** Returns up to 4 starts of days or months in the interval, or its start if there is none. */
export function buildTimeTicks([start, end]: Interval): TimeTick[] {
  const dayCount = dayjs(end).diff(start, 'day');
  const unit = dayCount < MINIMUM_DAYS_FOR_MONTH_TICKS ? 'day' : 'month';
  const formatTick = selectTimeFormat(dayCount);
  const lastTick = dayjs(end).startOf(unit);
  const unitCount = lastTick.diff(dayjs(start).startOf(unit), unit);
  if (unitCount === 0) {
    return [{time: start, label: formatTick(start)}];
  }
  const stride = Math.ceil(unitCount / MAXIMUM_TIME_TICK_COUNT);
  return Array.from({length: Math.ceil(unitCount / stride)}, (_item, index) => {
    const time = lastTick.subtract(index * stride, unit).valueOf();
    return {time, label: formatTick(time)};
  }).reverse();
}

/** Returns the index of the value closest to `target`; the last one of a tie. */
export function findNearestIndex(
  values: readonly number[],
  target: number,
): number {
  const distances = values.map(value => Math.abs(value - target));
  return distances.lastIndexOf(Math.min(...distances));
}
