import type {TournamentMatch} from '@/data/api';
import {hasEntrant, isMatchOpen} from '@/utils/brackets';

export const SECTIONS = ['winners', 'losers', 'final'] as const;

export type Section = (typeof SECTIONS)[number];

/** The matches of one round, from the top. */
export type MatchColumn = TournamentMatch[];

interface MatchLocation {
  section: Section;
  columnIndex: number;
  rowIndex: number;
}

type SectionColumns = Record<Section, MatchColumn[]>;

function groupByRound(matches: TournamentMatch[], section: Section) {
  const columns: MatchColumn[] = [];
  for (const match of matches) {
    if (match.bracket === section) {
      (columns[match.round - 1] ??= [])[match.slot] = match;
    }
  }
  return columns;
}

/** The `final` section starts with the two matches that lead to the grand final. */
export function buildSectionColumns(
  matches: TournamentMatch[],
): SectionColumns {
  const winners = groupByRound(matches, 'winners');
  const losers = groupByRound(matches, 'losers');
  const finals = groupByRound(matches, 'final');
  const sectionFinals = [...(winners.at(-1) ?? []), ...(losers.at(-1) ?? [])];
  return {
    winners,
    losers,
    final: finals.length > 0 ? [sectionFinals, ...finals] : [],
  };
}

export function locateMatch({
  bracket,
  round,
  slot,
}: TournamentMatch): MatchLocation {
  if (bracket === 'final') {
    return {section: 'final', columnIndex: round, rowIndex: slot};
  }
  const section = bracket === 'losers' ? 'losers' : 'winners';
  return {section, columnIndex: round - 1, rowIndex: slot};
}

/** Returns the first open match of `matches`, which are in order of play, or else the last match. */
export function findCurrentMatch(
  matches: TournamentMatch[],
): TournamentMatch | undefined {
  return matches.find(isMatchOpen) ?? matches.at(-1);
}

export function findOwnMatch(
  matches: TournamentMatch[],
  ownEntryId: string | undefined,
): TournamentMatch | undefined {
  return findCurrentMatch(
    matches.filter(match => hasEntrant(match, ownEntryId)),
  );
}
