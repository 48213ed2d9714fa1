import {getLanguage} from './translate';

const ENGLISH_ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];

/** "4th"; in Russian "4-е", which agrees with "место". */
export function formatOrdinal(position: number): string {
  if (getLanguage() === 'ru') {
    return `${position}-е`;
  }
  const isTeen = Math.floor(position / 10) % 10 === 1;
  const suffix = isTeen ? undefined : ENGLISH_ORDINAL_SUFFIXES[position % 10];
  return `${position}${suffix ?? 'th'}`;
}

/** "16" or "−11" (U+2212). */
export function formatInteger(value: number): string {
  return value < 0 ? `−${-value}` : `${value}`;
}

/** "+16", "−11" or "0". */
export function formatSignedNumber(value: number): string {
  return value > 0 ? `+${value}` : formatInteger(value);
}

/** "5–3". */
export function formatScore(firstCount: number, secondCount: number): string {
  return `${firstCount}–${secondCount}`;
}

/** A score inside a sentence. The word joiner prevents a line break after the dash. */
export function formatInlineScore(
  firstCount: number,
  secondCount: number,
): string {
  return `${firstCount}–\u2060${secondCount}`;
}

/** "71%" for a `ratio` of 0.71. */
export function formatPercent(ratio: number): string {
  return `${Math.round(ratio * 100)}%`;
}
