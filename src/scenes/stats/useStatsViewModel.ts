import {useNavigation} from '@react-navigation/native';

import {useGetStatsQuery} from '@/data/api';
import {useRecentMatches} from '@/data/matches/matchQueries';
import {useGameTypeChoice} from '@/data/players/useGameTypeChoice';
import {useAccount} from '@/data/session/hooks';
import type {GameType} from '@/utils/gameTypes';

const RECENT_MATCH_COUNT = 3;

export function useStatsViewModel(initialGameType?: GameType) {
  const navigation = useNavigation();
  const account = useAccount();
  const [gameType, setGameType] = useGameTypeChoice(initialGameType);
  const query = useGetStatsQuery({gameType});
  const recentMatches = (useRecentMatches().data?.items ?? [])
    .filter(
      match => match.gameType === gameType && match.status === 'confirmed',
    )
    .slice(0, RECENT_MATCH_COUNT);
  return {
    query,
    accountId: account.id,
    gameType,
    recentMatches,
    setGameType,
    openRecordMatch: () => navigation.navigate('RecordMatch', {gameType}),
    openHistory: () => navigation.navigate('MatchHistory', {gameType}),
    openMatch: (matchId: string) =>
      navigation.navigate('MatchDetail', {matchId}),
    openPlayer: (playerId: string) =>
      navigation.navigate('PlayerProfile', {playerId}),
  };
}

export type StatsViewModel = ReturnType<typeof useStatsViewModel>;
