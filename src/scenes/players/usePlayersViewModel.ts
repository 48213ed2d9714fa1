import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {
  useGetRankingStandingQuery,
  useListSuggestedOpponentsQuery,
} from '@/data/api';
import {usePageItems} from '@/data/api/pagination';
import {usePlayerPagesInfiniteQuery} from '@/data/players/playersApi';
import {useFollows} from '@/data/players/useFollows';
import {useGameTypeChoice} from '@/data/players/useGameTypeChoice';
import {useShareProfile} from '@/data/players/useShareProfile';
import {useAccount} from '@/data/session/hooks';
import {useDebouncedValue} from '@/utils/useDebouncedValue';

export function usePlayersViewModel() {
  const navigation = useNavigation();
  const account = useAccount();
  const shareProfile = useShareProfile();
  const [gameType, setGameType] = useGameTypeChoice();
  const [searchText, setSearchText] = useState('');
  const [isSimilarOnly, setIsSimilarOnly] = useState(false);
  const [isFollowedOnly, setIsFollowedOnly] = useState(false);
  const searchQuery = useDebouncedValue(searchText.trim());

  const listQuery = usePlayerPagesInfiniteQuery({
    query: searchQuery || undefined,
    similarRatingIn: isSimilarOnly ? gameType : undefined,
    followedOnly: isFollowedOnly || undefined,
  });
  const standingQuery = useGetRankingStandingQuery({gameType, scope: 'city'});
  const suggestionQuery = useListSuggestedOpponentsQuery({gameType});
  const refetch = () =>
    Promise.all([
      listQuery.refetch(),
      standingQuery.refetch(),
      suggestionQuery.refetch(),
    ]);

  return {
    query: {...listQuery, refetch},
    players: usePageItems(listQuery),
    standing: standingQuery.currentData,
    suggestionQuery,
    follows: useFollows(),
    cityName: account.city.name,
    gameType,
    setGameType,
    searchText,
    setSearchText,
    isSearching: searchQuery !== '',
    isSimilarOnly,
    toggleSimilarOnly: () => setIsSimilarOnly(!isSimilarOnly),
    isFollowedOnly,
    toggleFollowedOnly: () => setIsFollowedOnly(!isFollowedOnly),
    isFiltered: searchQuery !== '' || isSimilarOnly || isFollowedOnly,
    clearFilters() {
      setSearchText('');
      setIsSimilarOnly(false);
      setIsFollowedOnly(false);
    },
    shareOwnProfile: () => shareProfile(account),
    openRankings: () => navigation.navigate('Rankings', {gameType}),
    openProfile: (playerId: string) =>
      navigation.navigate('PlayerProfile', {playerId}),
    openInviteForm: (opponentId: string) =>
      navigation.navigate('InviteForm', {opponentId, gameType}),
  };
}

export type PlayersViewModel = ReturnType<typeof usePlayersViewModel>;
