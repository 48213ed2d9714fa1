import type {Tournament, TournamentEntry, TournamentMatch} from '@/data/api';
import {formatInlineScore, translateMessage} from '@/i18n';
import {formatSideName} from '@/i18n/brackets';

/** "Mira Holt vs Joe Marsh". */
export function formatPairing({sideA, sideB}: TournamentMatch): string {
  return translateMessage('tournamentConsole.pairing', {
    nameA: formatSideName(sideA),
    nameB: formatSideName(sideB),
  });
}

/** "Mira Holt 5–3 Joe Marsh", with the reported score. */
export function formatReport(match: TournamentMatch): string {
  const score = formatInlineScore(
    match.provisionalFramesA ?? 0,
    match.provisionalFramesB ?? 0,
  );
  return `${formatSideName(match.sideA)} ${score} ${formatSideName(match.sideB)}`;
}

/** The rating or "Guest", and whether the entrant has withdrawn. */
export function formatEntryDetail({
  player,
  rating,
  isWithdrawn,
}: TournamentEntry): string {
  return [
    player ? rating : translateMessage('tournaments.guest'),
    isWithdrawn && translateMessage('brackets.standings.withdrawn'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function formatSeeding({isSeededManually}: Tournament): string {
  return translateMessage(
    isSeededManually
      ? 'tournamentConsole.seeds.manual'
      : 'tournamentConsole.seeds.rated',
  );
}
