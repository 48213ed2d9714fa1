import {buildRatingTicks, buildTimeTicks} from '@/components/RatingChart/axes';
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
  const times = [
    '2024-10-15',
    '2024-11-10',
    '2024-11-20',
    '2024-12-10',
    '2025-01-10',
  ].map(Date.parse);

  test('labels the first point of each month', () => {
    expect(buildTimeTicks(times, 1)).toEqual([
      {index: 0, label: 'Oct'},
      {index: 1, label: 'Nov'},
      {index: 3, label: 'Dec'},
      {index: 4, label: 'Jan'},
    ]);
  });

  test('keeps labels the minimum gap apart', () => {
    expect(buildTimeTicks(times, 2).map(tick => tick.index)).toEqual([0, 2, 4]);
  });

  test('gives one evening one label', () => {
    const evening = ['2024-10-15T19:00', '2024-10-15T21:00'].map(Date.parse);

    expect(buildTimeTicks(evening, 0)).toEqual([{index: 0, label: '15 Oct'}]);
  });
});

test('createLinearScale centres a zero-length domain', () => {
  expect(createLinearScale([1200, 1200], [0, 80])(1200)).toBe(40);
});
