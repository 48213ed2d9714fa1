export interface Point {
  x: number;
  y: number;
}

export type Interval = readonly [start: number, end: number];

/** Maps `domain` onto `range`. A zero-length `domain` maps to the middle of `range`. */
export function createLinearScale(
  [domainStart, domainEnd]: Interval,
  [rangeStart, rangeEnd]: Interval,
): (value: number) => number {
  const domainLength = domainEnd - domainStart;
  return value => {
    const ratio =
      domainLength === 0 ? 0.5 : (value - domainStart) / domainLength;
    return rangeStart + ratio * (rangeEnd - rangeStart);
  };
}

export function getExtent(values: readonly number[]): Interval {
  return [Math.min(...values), Math.max(...values)];
}

export function buildLinePath(points: readonly Point[]): string {
  return points
    .map(
      ({x, y}, index) => `${index ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`,
    )
    .join('');
}
