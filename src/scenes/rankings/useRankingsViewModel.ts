import {useState} from 'react';

import {type RankingScope, useGetRankingStandingQuery} from '@/data/api';
import {usePageItems} from '@/data/api/pagination';
import {useRankingPagesInfiniteQuery} from '@/data/players/playersApi';
import {useFollows} from '@/data/players/useFollows';
import {useGameTypeChoice} from '@/data/players/useGameTypeChoice';
import {useAccount} from '@/data/session/hooks';
import type {SceneProps} from '@/navigation/types';

const PODIUM_SIZE = 3;

export function useRankingsViewModel({
  navigation,
  route,
}: SceneProps<'Rankings'>) {
  const account = useAccount();
  const [gameType, setGameType] = useGameTypeChoice(route.params?.gameType);
  const [scope, setScope] = useState<RankingScope>('city');
  const listQuery = useRankingPagesInfiniteQuery({gameType, scope});
  const standingQuery = useGetRankingStandingQuery({gameType, scope});
  const entries = usePageItems(listQuery);

  return {
    account,
    query: {
      ...listQuery,
      refetch: () =>
        Promise.all([listQuery.refetch(), standingQuery.refetch()]),
    },
    podiumEntries: entries?.slice(0, PODIUM_SIZE) ?? [],
    listEntries: entries?.slice(PODIUM_SIZE),
    standing: standingQuery.currentData,
    follows: useFollows(),
    gameType,
    setGameType,
    scope,
    setScope,
    openProfile: (playerId: string) =>
      navigation.navigate('PlayerProfile', {playerId}),
    openRecordMatch: () => navigation.navigate('RecordMatch', {gameType}),
  };
}

export type RankingsViewModel = ReturnType<typeof useRankingsViewModel>;
