import type {CityUsage} from '@/data/api';
import {translateMessage} from '@/i18n';

export function describeCity({
  city,
  playerCount,
  clubCount,
}: CityUsage): string {
  const location = [city.region, city.country].filter(Boolean).join(', ');
  const players = translateMessage('moderation.cities.players', {
    count: playerCount,
  });
  const clubs = translateMessage('moderation.cities.clubs', {count: clubCount});
  return [location, players, clubs].filter(Boolean).join(' · ');
}
