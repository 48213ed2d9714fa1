export const DEEP_LINK_PREFIX = 'cueline://';

/** `cueline://players/42` for the `path` `players/42`. */
export function buildDeepLink(path: string): string {
  return DEEP_LINK_PREFIX + path;
}

/** `/players/42` for the `link` `cueline://players/42`. */
export function getDeepLinkPath(link: string): string {
  return `/${link.replace(DEEP_LINK_PREFIX, '')}`;
}
