import type {Entrant} from '@/data/api';
import {translateMessage} from '@/i18n';

/** "Seed 4", followed by "Guest" and "Withdrawn" where they apply. */
export function describeEntrant({seed, player, isWithdrawn}: Entrant): string {
  const parts = [
    translateMessage('tournaments.seed', {seed}),
    player === null && translateMessage('tournaments.guest'),
    isWithdrawn && translateMessage('tournamentDetail.entrants.withdrawn'),
  ];
  return parts.filter(Boolean).join(' · ');
}
