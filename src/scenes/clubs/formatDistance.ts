import {getLanguage, translateMessage} from '@/i18n';

const METRE_STEP = 100;
const WHOLE_KILOMETRE_THRESHOLD = 10;

/** "300 m", "2.4 km" or "36 km". */
export function formatDistance(kilometres: number): string {
  const stepCount = Math.max(1, Math.round((kilometres * 1000) / METRE_STEP));
  const metres = stepCount * METRE_STEP;
  if (metres < 1000) {
    return translateMessage('clubs.metres', {distance: metres});
  }
  const text = kilometres.toFixed(
    kilometres < WHOLE_KILOMETRE_THRESHOLD ? 1 : 0,
  );
  return translateMessage('clubs.kilometres', {
    distance: getLanguage() === 'ru' ? text.replace('.', ',') : text,
  });
}
