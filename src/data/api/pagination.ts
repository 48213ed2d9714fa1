import type {EndpointBuilder} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';

import type {ApiBaseQuery} from './baseQuery';
import type {ApiRequest} from './httpClient';
import type {ApiTag} from './tags';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Defines an infinite query on a list route. `createRequest` receives the argument and the page's cursor. */
export function buildPagedQuery<
  Arg,
  Item,
  Response extends Page<Item> = Page<Item>,
>(
  build: EndpointBuilder<ApiBaseQuery, ApiTag, 'api'>,
  tag: ApiTag,
  createRequest: (arg: Arg & {cursor?: string}) => ApiRequest,
) {
  return build.infiniteQuery<Response, Arg, string | null>({
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: lastPage => lastPage.nextCursor,
    },
    query: ({queryArg, pageParam}) =>
      createRequest({...queryArg, cursor: pageParam ?? undefined}),
    providesTags: [tag],
  });
}

/** Returns the items of all loaded pages of an infinite query. */
export function usePageItems<Item>(query: {
  currentData?: {pages: Page<Item>[]};
}): Item[] | undefined {
  const pages = query.currentData?.pages;
  return useMemo(() => pages?.flatMap(page => page.items), [pages]);
}
