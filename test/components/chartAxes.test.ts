import dayjs from 'dayjs';

import {
  buildRatingTicks,
  buildTimeTicks,
  findNearestIndex,
} from '@/components/RatingChart/axes';
import {createLinearScale} from '@/utils/chartGeometry';

describe('buildRatingTicks', () => {
  test('uses round values', () => {
    expect(buildRatingTicks([1187, 1342])).toEqual([
      1150, 1200, 1250, 1300, 1350,
    ]);
  });

  test('encloses every interval with 2 to 5 ticks', () => {
    for (let minimum = 700; minimum < 1600; minimum += 50) {
      for (let span = 0; span < 1500; span += 37) {
        const ticks = buildRatingTicks([minimum, minimum + span]);

        expect([2, 3, 4, 5]).toContain(ticks.length);
        expect(ticks[0]).toBeLessThanOrEqual(minimum);
        expect(ticks.at(-1)).toBeGreaterThanOrEqual(minimum + span);
      }
    }
  });
});

describe('buildTimeTicks', () => {
  const end = dayjs('2025-01-10T20:00');

  test('labels a quarter with its months', () => {
    const ticks = buildTimeTicks([+end.subtract(91, 'day'), +end]);

    expect(ticks.map(tick => tick.label)).toEqual(['Nov', 'Dec', 'Jan']);
  });

  test('keeps 1 to 4 distinct labels inside every interval', () => {
    for (
      let hourCount = 0;
      hourCount < 50_000;
      hourCount = hourCount * 1.3 + 5
    ) {
      const start = +end.subtract(hourCount, 'hour');

      const ticks = buildTimeTicks([start, +end]);

      expect([1, 2, 3, 4]).toContain(ticks.length);
      expect(new Set(ticks.map(tick => tick.label)).size).toBe(ticks.length);
      expect(ticks.every(({time}) => time >= start && time <= +end)).toBe(true);
    }
  });
});

test('findNearestIndex prefers the later of equal values', () => {
  expect(findNearestIndex([10, 10, 50], 0)).toBe(1);
});

test('createLinearScale centres a zero-length domain', () => {
  expect(createLinearScale([1200, 1200], [0, 80])(1200)).toBe(40);
});
