import {useNavigation} from '@react-navigation/native';

import {useGetClubQuery} from '@/data/api';
import {usePageItems} from '@/data/api/pagination';
import {
  CITY_CLUBS,
  clubsApi,
  useClubTournamentPagesInfiniteQuery,
} from '@/data/clubs/clubsApi';

export function useClubDetailViewModel(clubId: string) {
  const navigation = useNavigation();
  const clubQuery = useGetClubQuery({clubId});
  const cityQuery =
    clubsApi.endpoints.clubPages.useInfiniteQueryState(CITY_CLUBS);
  const listedClub = usePageItems(cityQuery)?.find(({id}) => id === clubId);
  const tournamentQuery = useClubTournamentPagesInfiniteQuery({clubId});
  return {
    // The cached list opens a club at once, and without a connection.
    clubQuery: {
      ...clubQuery,
      currentData: clubQuery.currentData ?? listedClub,
      fulfilledTimeStamp:
        clubQuery.fulfilledTimeStamp ?? cityQuery.fulfilledTimeStamp,
    },
    tournamentQuery,
    tournaments: usePageItems(tournamentQuery),
    openTournament: (tournamentId: string) =>
      navigation.navigate('TournamentDetail', {tournamentId}),
    openTournamentForm: () => navigation.navigate('TournamentForm', {clubId}),
  };
}
