/** Letters that NFKD does not decompose, and typographic apostrophes. The server folds them too. */
const REPLACEMENTS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  '’': "'",
  ʼ: "'",
};

function normalizeSearchText(text: string): string {
  const unaccented = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
  return Array.from(unaccented, char => REPLACEMENTS[char] ?? char).join('');
}

/** True if `name` contains every word of `searchText`, ignoring order, case and accents. */
export function matchesSearchText(name: string, searchText: string): boolean {
  const normalizedName = normalizeSearchText(name);
  return normalizeSearchText(searchText)
    .split(/\s+/)
    .every(word => normalizedName.includes(word));
}
