import dayjs from 'dayjs';

import {formatDayAndMonth, formatMonth, formatMonthAndYear} from '@/i18n';
import type {Interval} from '@/utils/chartGeometry';

const RATING_STEPS = [10, 20, 25, 50, 100, 200, 500];
const LARGEST_RATING_STEP = 1000;
const MAXIMUM_RATING_TICK_COUNT = 5;
const MINIMUM_DAYS_FOR_MONTH_TICKS = 62;

interface TimeTick {
  index: number;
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
    return formatDayAndMonth;
  }
  return dayCount > 366 ? formatMonthAndYear : formatMonth;
}

/**
 * Labels the first point of each day or month in `times`, which are ascending. A label moves to a
 * later point, or is dropped, to stay `minimumIndexGap` points from the previous one.
 */
export function buildTimeTicks(
  times: readonly number[],
  minimumIndexGap: number,
): TimeTick[] {
  const formatTick = selectTimeFormat(
    dayjs(times.at(-1)).diff(times[0], 'day'),
  );
  const ticks: TimeTick[] = [];
  times.forEach((time, index) => {
    const label = formatTick(time);
    const previous = ticks.at(-1);
    if (
      !previous ||
      (previous.label !== label && index - previous.index >= minimumIndexGap)
    ) {
      ticks.push({index, label});
    }
  });
  return ticks;
}
