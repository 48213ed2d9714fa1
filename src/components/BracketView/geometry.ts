import type {TournamentMatch} from '@/data/api';

import type {MatchColumn} from './columns';

export const CARD_HEIGHT = 88;
export const ROW_HEIGHT = CARD_HEIGHT + 12;
export const COLUMN_GAP = 24;
/** Text up to this scale fits `CARD_HEIGHT`. */
export const MAXIMUM_FONT_SCALE = 1.5;

const MINIMUM_CARD_WIDTH = 130;

export interface Grid {
  /** The number of columns that fit side by side. */
  columnCount: number;
  cardWidth: number;
}

export interface VerticalRange {
  top: number;
  bottom: number;
}

export interface CardPlacement {
  match: TournamentMatch;
  left: number;
  top: number;
  /** The vertical distance to the winner's next card: 0 if it is off the screen, null if there is none. */
  nextOffset: number | null;
}

export function computeGrid(width: number, fontScale: number): Grid {
  const minimumWidth =
    MINIMUM_CARD_WIDTH * Math.min(Math.max(fontScale, 1), MAXIMUM_FONT_SCALE);
  const columnCount = Math.max(
    Math.floor((width + COLUMN_GAP) / (minimumWidth + COLUMN_GAP)),
    1,
  );
  return {
    columnCount,
    cardWidth: (width + COLUMN_GAP) / columnCount - COLUMN_GAP,
  };
}

/** The first visible column is packed tightly, so later rounds need less scrolling. */
export function computeCanvasHeight(columns: MatchColumn[]): number {
  return (columns[0]?.length ?? 0) * ROW_HEIGHT;
}

export function computeCardTop(
  rowIndex: number,
  rowCount: number,
  canvasHeight: number,
): number {
  return ((rowIndex + 0.5) * canvasHeight) / rowCount - CARD_HEIGHT / 2;
}

/**
 * Positions the cards of the first `grid.columnCount` of `columns`, and returns those whose card or
 * connector intersects `range`.
 */
export function placeCards(
  columns: MatchColumn[],
  grid: Grid,
  range: VerticalRange,
): CardPlacement[] {
  const canvasHeight = computeCanvasHeight(columns);
  const placements = columns
    .slice(0, grid.columnCount)
    .flatMap((column, columnIndex) => {
      const nextRowCount = columns[columnIndex + 1]?.length;
      const left = columnIndex * (grid.cardWidth + COLUMN_GAP);
      return column.map((match, rowIndex) => {
        const top = computeCardTop(rowIndex, column.length, canvasHeight);
        if (nextRowCount === undefined) {
          return {match, left, top, nextOffset: null};
        }
        if (columnIndex === grid.columnCount - 1) {
          return {match, left, top, nextOffset: 0};
        }
        const nextIndex = Math.floor((rowIndex * nextRowCount) / column.length);
        const nextTop = computeCardTop(nextIndex, nextRowCount, canvasHeight);
        return {match, left, top, nextOffset: nextTop - top};
      });
    });
  return placements.filter(({top, nextOffset}) => {
    const nextTop = top + (nextOffset ?? 0);
    return (
      Math.min(top, nextTop) < range.bottom &&
      Math.max(top, nextTop) + CARD_HEIGHT > range.top
    );
  });
}
