const NO_BREAK_SPACE = '\u00A0';

/** The space in "8 players" or "6 Feb". */
const LEADING_NUMBER_PATTERN = /(^|\s)(\d{1,2}) (?=[a-zа-яё])/gi;
/** The space in "table 3" at the end of a phrase. */
const TRAILING_NUMBER_PATTERN = /([a-zа-яё]) (?=\d{1,3}($|[.?]| ·))/gi;

/** Keeps a short number on the line of its word, and a separator dot off the start of a line. */
export function bindWords(text: string): string {
  return text
    .replace(LEADING_NUMBER_PATTERN, `$1$2${NO_BREAK_SPACE}`)
    .replace(TRAILING_NUMBER_PATTERN, `$1${NO_BREAK_SPACE}`)
    .replace(/ · /g, `${NO_BREAK_SPACE}· `);
}
