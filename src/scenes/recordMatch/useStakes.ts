import {skipToken} from '@reduxjs/toolkit/query';

import {api, useGetMatchStakesQuery} from '@/data/api';
import {findRating} from '@/utils/ratings';

import type {MatchDraft} from './matchDraft';

/** Queries the points at stake. Until they arrive, the ratings come from the offline data. */
export function useStakes({opponent, gameType, playedAt}: MatchDraft) {
  const query = useGetMatchStakesQuery(
    opponent
      ? {opponentId: opponent.id, gameType, playedAt: playedAt.toISOString()}
      : skipToken,
  );
  const home = api.endpoints.getHome.useQueryState().data;
  const knownOpponent = api.endpoints.listKnownOpponents
    .useQueryState()
    .data?.items.find(({id}) => id === opponent?.id);
  const stakes = query.currentData;

  return {
    stakes,
    isLoading: query.isFetching && !stakes,
    ownRating:
      stakes?.player.rating ?? findRating(home?.ratings ?? [], gameType)?.value,
    opponentRating:
      stakes?.opponent.rating ??
      findRating(knownOpponent?.ratings ?? [], gameType)?.value,
  };
}
