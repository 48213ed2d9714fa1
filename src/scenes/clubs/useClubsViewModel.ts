import {useNavigation} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';

import type {Club} from '@/data/api';
import {usePageItems} from '@/data/api/pagination';
import {
  useNearbyClubPagesInfiniteQuery,
  useClubPagesInfiniteQuery,
} from '@/data/clubs/clubsApi';
import {useAccount} from '@/data/session/hooks';
import {translateMessage} from '@/i18n';
import type {Coordinates} from '@/services';
import {useDebouncedValue} from '@/utils/useDebouncedValue';

import {usePosition} from './usePosition';

/** About 100 metres, which is all that sorting needs to know. */
const POSITION_DECIMAL_COUNT = 3;

function roundPosition({latitude, longitude}: Coordinates) {
  return {
    lat: Number(latitude.toFixed(POSITION_DECIMAL_COUNT)),
    lng: Number(longitude.toFixed(POSITION_DECIMAL_COUNT)),
  };
}

export function useClubsViewModel() {
  const navigation = useNavigation();
  const {city} = useAccount();
  const position = usePosition();
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDebouncedValue(searchText.trim());
  const isSearching = searchQuery !== '';

  const listQuery = useClubPagesInfiniteQuery({query: searchQuery});
  const nearbyQuery = useNearbyClubPagesInfiniteQuery(
    position.result?.status === 'located'
      ? roundPosition(position.result.coordinates)
      : skipToken,
  );
  const isNearby = !isSearching && nearbyQuery.currentData !== undefined;
  const query = isNearby ? nearbyQuery : listQuery;

  const browsingTitle = isNearby
    ? translateMessage('clubs.nearYou')
    : translateMessage('clubs.inCity', {city: city.name});
  return {
    query,
    clubs: usePageItems(query),
    listTitle: isSearching
      ? translateMessage('clubs.searchResults')
      : browsingTitle,
    ownCityId: city.id,
    position,
    isSearching,
    searchText,
    setSearchText,
    openClub: (club: Club) =>
      navigation.navigate('ClubDetail', {clubId: club.id}),
    openSuggestion: () => navigation.navigate('SuggestClub'),
  };
}
