import {useMemo, useState} from 'react';
import {useWindowDimensions, type LayoutChangeEvent} from 'react-native';

import type {TournamentMatch} from '@/data/api';
import {spacing} from '@/theme';
import {isMatchOpen} from '@/utils/brackets';

import {
  buildSectionColumns,
  findCurrentMatch,
  findOwnMatch,
  locateMatch,
  SECTIONS,
  type Section,
} from './columns';
import {
  CARD_HEIGHT,
  COLUMN_GAP,
  computeCanvasHeight,
  computeCardTop,
  computeGrid,
} from './geometry';
import {useCanvasScroll} from './useCanvasScroll';
import {useRoundSwipe} from './useRoundSwipe';

interface Page {
  section: Section;
  /** The index of the first visible column, before it is limited to the section's columns. */
  columnIndex: number;
}

const FIRST_PAGE: Page = {section: 'winners', columnIndex: 0};

/** Decides which section and rounds of `matches` are visible, and moves between them. */
export function useBracketViewport(
  matches: TournamentMatch[],
  ownEntryId: string | undefined,
) {
  const {fontScale, ...windowSize} = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<{
    width: number;
    height: number;
  }>();
  const [headerHeight, setHeaderHeight] = useState(0);
  const {width, height} = measuredSize ?? windowSize;
  const grid = computeGrid(width - 2 * spacing.lg, fontScale);
  const sectionColumns = useMemo(() => buildSectionColumns(matches), [matches]);
  const ownMatch = findOwnMatch(matches, ownEntryId);
  const [page, setPage] = useState(selectInitialPage);
  const scroll = useCanvasScroll(headerHeight, height);
  const swipe = useRoundSwipe(stepRound);

  /** The page that shows `match` beside the round that led to it. */
  function findMatchPage(match: TournamentMatch): Page {
    const {section, columnIndex} = locateMatch(match);
    return {section, columnIndex: columnIndex - Number(grid.columnCount > 1)};
  }

  function selectInitialPage(): Page {
    if (ownMatch && isMatchOpen(ownMatch)) {
      return findMatchPage(ownMatch);
    }
    const currentMatch = findCurrentMatch(matches);
    return currentMatch ? locateMatch(currentMatch) : FIRST_PAGE;
  }

  function getFirstColumnIndex({section, columnIndex}: Page): number {
    const lastIndex = sectionColumns[section].length - grid.columnCount;
    return Math.max(Math.min(columnIndex, lastIndex), 0);
  }

  function getColumns(target: Page) {
    return sectionColumns[target.section].slice(getFirstColumnIndex(target));
  }

  const sections = SECTIONS.filter(name => sectionColumns[name].length > 0);
  // A new draw in another format may lack the selected section.
  const visiblePage = sections.includes(page.section) ? page : FIRST_PAGE;
  const firstColumnIndex = getFirstColumnIndex(visiblePage);
  const columns = getColumns(visiblePage);

  function stepRound(direction: -1 | 1) {
    const target = {...visiblePage, columnIndex: firstColumnIndex + direction};
    if (getFirstColumnIndex(target) === firstColumnIndex) {
      return;
    }
    setPage(target);
    swipe.slideFrom(direction * (grid.cardWidth + COLUMN_GAP));
    if (scroll.getOffset() > 0) {
      const heightRatio =
        computeCanvasHeight(getColumns(target)) / computeCanvasHeight(columns);
      scroll.scrollToOffset(scroll.getOffset() * heightRatio, false);
    }
  }

  function showSection(section: Section) {
    const currentMatch = findCurrentMatch(
      matches.filter(match => match.bracket === section),
    );
    setPage(currentMatch ? locateMatch(currentMatch) : FIRST_PAGE);
    scroll.scrollToOffset(Math.min(scroll.getOffset(), 0), false);
  }

  function showMatch(match: TournamentMatch) {
    const {section, columnIndex, rowIndex} = locateMatch(match);
    const target = findMatchPage(match);
    const cardTop = computeCardTop(
      rowIndex,
      sectionColumns[section][columnIndex]?.length ?? 1,
      computeCanvasHeight(getColumns(target)),
    );
    setPage(target);
    scroll.scrollToOffset(cardTop + CARD_HEIGHT / 2 - height / 3, true);
  }

  return {
    grid,
    sections,
    section: visiblePage.section,
    columns,
    hasPrevious: firstColumnIndex > 0,
    scroll,
    swipe,
    stepRound,
    showSection,
    showOwnMatch: ownMatch && (() => showMatch(ownMatch)),
    measureViewport: (event: LayoutChangeEvent) =>
      setMeasuredSize(event.nativeEvent.layout),
    measureHeader: (event: LayoutChangeEvent) =>
      setHeaderHeight(event.nativeEvent.layout.height),
  };
}
