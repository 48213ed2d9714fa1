import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import type {TournamentScope} from '@/data/api';
import {usePageItems} from '@/data/api/pagination';
import {useAccount} from '@/data/session/hooks';
import {
  useTournamentPagesInfiniteQuery,
  type ListedStatus,
} from '@/data/tournaments/tournamentPages';
import type {GameType} from '@/utils/gameTypes';

export type TournamentsViewModel = ReturnType<typeof useTournamentsViewModel>;

export function useTournamentsViewModel() {
  const navigation = useNavigation();
  const [chosenStatus, setStatus] = useState<ListedStatus>();
  const [scope, setScope] = useState<TournamentScope | null>(null);
  const [gameType, setGameType] = useState<GameType>();
  const liveQuery = useTournamentPagesInfiniteQuery({status: 'live'});
  const liveTournaments = usePageItems(liveQuery);
  const isPlaying = liveTournaments?.some(({isEntered}) => isEntered);
  const status = chosenStatus ?? (isPlaying ? 'live' : 'registration');
  const query = useTournamentPagesInfiniteQuery({
    status,
    scope: scope ?? undefined,
    gameType,
  });

  return {
    query,
    tournaments: usePageItems(query),
    city: useAccount().city,
    status,
    setStatus,
    scope,
    setScope,
    gameType,
    setGameType,
    isFiltered: scope !== null || gameType !== undefined,
    clearFilters() {
      setScope(null);
      setGameType(undefined);
    },
    openTournament: (tournamentId: string) =>
      navigation.navigate('TournamentDetail', {tournamentId}),
    openTournamentForm: () => navigation.navigate('TournamentForm'),
  };
}
