import {useState} from 'react';

import type {City} from '@/data/api';
import {usePageItems} from '@/data/api/pagination';
import {useCityUsagePagesInfiniteQuery} from '@/data/moderation/moderationApi';
import {useDebouncedValue} from '@/utils/useDebouncedValue';

export const CITY_ACTIONS = ['edit_city', 'merge_city'] as const;

export interface CityChange {
  city: City;
  action: (typeof CITY_ACTIONS)[number];
}

export function useModerationCitiesViewModel() {
  const [searchText, setSearchText] = useState('');
  const [menuCity, setMenuCity] = useState<City>();
  const [change, setChange] = useState<CityChange>();
  const query = useCityUsagePagesInfiniteQuery({
    query: useDebouncedValue(searchText.trim()),
  });
  return {
    query,
    cities: usePageItems(query),
    searchText,
    setSearchText,
    menuCity,
    setMenuCity,
    change,
    setChange,
  };
}
