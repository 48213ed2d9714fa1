function splitWords(displayName: string): string[] {
  return displayName.split(/\s+/).filter(word => word !== '');
}

export function getFirstName(displayName: string): string {
  return splitWords(displayName)[0] ?? '';
}

/** Returns the first code point of the first and last words, in upper case. */
export function getInitials(displayName: string): string {
  const initials = splitWords(displayName).map(word => Array.from(word)[0]);
  const selected =
    initials.length > 2 ? [initials[0], initials.at(-1)] : initials;
  return selected.join('').toUpperCase();
}
