import {addTagTypes, api} from './generated/endpoints';

export type ApiTag = (typeof addTagTypes)[number];

/** Refetches the subscribed queries of `tags`. Ignores tags that this app version does not have. */
export function invalidateTags(tags: readonly string[]) {
  return api.util.invalidateTags(addTagTypes.filter(tag => tags.includes(tag)));
}

/** Refetches every subscribed query. */
export function invalidateAllTags() {
  return invalidateTags(addTagTypes);
}
