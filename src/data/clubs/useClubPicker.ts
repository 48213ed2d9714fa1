import {useState} from 'react';

import {matchesSearchText} from '@/utils/searchText';
import {useDebouncedValue} from '@/utils/useDebouncedValue';

import type {Club} from '../api';
import {usePageItems} from '../api/pagination';
import {CITY_CLUBS, useClubPagesInfiniteQuery} from './clubsApi';

export interface ClubPicker {
  searchText: string;
  setSearchText(text: string): void;
  /** Undefined until the clubs of the profile city or a search have loaded. */
  clubs: Club[] | undefined;
  isError: boolean;
}

/** The state of a `ClubField`. Without a connection it searches the cached clubs of the profile city. */
export function useClubPicker(): ClubPicker {
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const cityQuery = useClubPagesInfiniteQuery(CITY_CLUBS);
  const searchQuery = useClubPagesInfiniteQuery({query}, {skip: query === ''});
  const cityClubs = usePageItems(cityQuery);
  const foundClubs = usePageItems(searchQuery);

  const clubs =
    (query === searchText.trim() ? foundClubs : undefined) ??
    cityClubs?.filter(club => matchesSearchText(club.name, searchText));
  return {
    searchText,
    setSearchText,
    clubs: clubs?.filter(club => club.approved),
    isError: cityQuery.isError,
  };
}
