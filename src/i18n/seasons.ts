import dayjs from 'dayjs';

import type {Season} from '@/data/api';

import {formatDate} from './dates';
import {getLanguage, translateMessage} from './translate';

export function formatDivision(division: number): string {
  return translateMessage('leagues.division', {division});
}

/** "Division 2 · Season 4". A league that has one division shows only the season. */
export function formatSeasonName(
  season: Season,
  divisionCount: number,
): string {
  const name = translateMessage('leagues.season', {number: season.number});
  return Math.max(divisionCount, season.division) > 1
    ? `${formatDivision(season.division)} · ${name}`
    : name;
}

/** "4 Jan – 28 Feb", "4 Jan – 28 Feb 2025" or "29 Nov 2026 – 6 Feb". */
export function formatSeasonDates({startDate, endDate}: Season): string {
  const start = dayjs(startDate).isSame(endDate, 'year')
    ? dayjs(startDate).locale(getLanguage()).format('D MMM')
    : formatDate(startDate);
  return `${start} – ${formatDate(endDate)}`;
}

/** What happens next in an unclosed season, such as "Ends 28 Feb"; the dates of a closed one. */
export function formatSeasonStatus(season: Season): string {
  switch (season.status) {
    case 'open':
      return dayjs().isBefore(season.startDate)
        ? translateMessage('leagues.status.open', {
            date: formatDate(season.startDate),
          })
        : translateMessage('leagues.status.waiting');
    case 'running':
      return season.acceptsChallenges
        ? translateMessage('leagues.status.running', {
            date: formatDate(season.endDate),
          })
        : translateMessage('leagues.status.awaitingResults');
    case 'closed':
      return formatSeasonDates(season);
  }
}
