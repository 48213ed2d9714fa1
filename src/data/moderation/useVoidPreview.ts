import {skipToken} from '@reduxjs/toolkit/query';

import {useVoidPreviewQuery} from './moderationApi';

/** Queries whose ratings a void of `matchIds` would change. Sends no request for an empty list. */
export function useVoidPreview(matchIds: readonly string[]) {
  return useVoidPreviewQuery(matchIds.length > 0 ? matchIds : skipToken);
}
