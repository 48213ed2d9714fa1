import {buildSectionColumns} from '@/components/BracketView/columns';
import {
  CARD_HEIGHT,
  COLUMN_GAP,
  computeGrid,
  placeCards,
  ROW_HEIGHT,
} from '@/components/BracketView/geometry';
import {formatRoundName} from '@/i18n/brackets';
import {getBracketShape} from '@/utils/brackets';

import {createBracket} from './bracketFactories';

const GRID = {columnCount: 2, cardWidth: 160};
const UNBOUNDED_RANGE = {top: -Infinity, bottom: Infinity};

/** The placements of every pair of adjacent columns of a double-elimination bracket. */
function listPages(slotCount: number) {
  const sections = buildSectionColumns(
    createBracket(slotCount, 'double_elim').matches,
  );
  return Object.values(sections).flatMap(columns =>
    columns.map((_column, index) => {
      const placements = placeCards(
        columns.slice(index),
        GRID,
        UNBOUNDED_RANGE,
      );
      return {
        leftCards: placements.filter(({left}) => left === 0),
        rightCards: placements.filter(({left}) => left > 0),
      };
    }),
  );
}

describe.each([2, 4, 8, 32, 128])('%i slots', slotCount => {
  test('the first visible round is packed without gaps or overlaps', () => {
    for (const {leftCards} of listPages(slotCount)) {
      const offsets = leftCards.map(({top}) => top - leftCards[0].top);
      expect(offsets).toEqual(
        leftCards.map((_card, index) => index * ROW_HEIGHT),
      );
    }
  });

  test('connectors end at the cards of the next round, and reach all of them', () => {
    for (const {leftCards, rightCards} of listPages(slotCount)) {
      const endTops = leftCards
        .filter(({nextOffset}) => nextOffset !== null)
        .map(({top, nextOffset}) => top + nextOffset);
      expect([...new Set(endTops)]).toEqual(rightCards.map(({top}) => top));
    }
  });
});

test('a card is centred between its two sources', () => {
  const {winners} = buildSectionColumns(createBracket(4).matches);

  const [upper, lower, final] = placeCards(winners, GRID, UNBOUNDED_RANGE);

  expect(final.top).toBe((upper.top + lower.top) / 2);
});

test('only cards near the range are placed', () => {
  const {winners} = buildSectionColumns(createBracket(128).matches);
  const range = {top: 3000, bottom: 3800};

  const tops = placeCards(winners, GRID, range).map(({top}) => top);

  expect(Math.min(...tops)).toBeGreaterThan(
    range.top - ROW_HEIGHT - CARD_HEIGHT,
  );
  expect(Math.max(...tops)).toBeLessThan(range.bottom + ROW_HEIGHT);
});

test('the final section starts with the winners final and the losers final', () => {
  const {final} = buildSectionColumns(createBracket(8, 'double_elim').matches);

  expect(
    final.map(column =>
      column.map(({bracket, round}) => `${bracket} ${round}`),
    ),
  ).toEqual([['winners 3', 'losers 4'], ['final 1']]);
});

test.each([
  [288, 1, 2],
  [358, 1, 2],
  [358, 2, 1],
  [688, 1, 4],
])(
  'a width of %i at font scale %i is filled by %i columns',
  (width, fontScale, expectedCount) => {
    const {columnCount, cardWidth} = computeGrid(width, fontScale);

    expect(columnCount).toBe(expectedCount);
    expect(columnCount * (cardWidth + COLUMN_GAP) - COLUMN_GAP).toBe(width);
  },
);

test.each([
  ['single_elim', 23, 'winners', 2, 'Round 2'],
  ['single_elim', 23, 'winners', 3, 'Quarter-finals'],
  ['single_elim', 2, 'winners', 1, 'Final'],
  ['double_elim', 8, 'winners', 3, 'Winners final'],
  ['double_elim', 8, 'losers', 3, 'Losers round 3'],
  ['double_elim', 8, 'losers', 4, 'Losers final'],
  ['double_elim', 8, 'final', 2, 'Deciding final'],
  ['round_robin', 5, 'rr', 5, 'Round 5'],
] as const)(
  '%s of %i: %s round %i is named "%s"',
  (format, entrantCount, bracket, round, expectedName) => {
    const shape = getBracketShape({format, entrantCount});

    expect(formatRoundName({bracket, round}, shape)).toBe(expectedName);
  },
);

test.each([
  [5, 5],
  [6, 5],
])('a round-robin of %i has %i rounds', (entrantCount, expectedCount) => {
  const {roundCount} = getBracketShape({format: 'round_robin', entrantCount});

  expect(roundCount).toBe(expectedCount);
});
