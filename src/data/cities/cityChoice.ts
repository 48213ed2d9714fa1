import {getCountry, getTimeZone} from 'react-native-localize';

import {translateMessage} from '@/i18n';
import {useDebouncedValue} from '@/utils/useDebouncedValue';

import {useListCitiesQuery, type City, type VerifyRequest} from '../api';
import {schemaLimits} from '../api/generated/limits';

/** A suggested city if it has an `id`, otherwise the text that was typed. */
export interface CityChoice {
  id?: string;
  name: string;
  region?: string | null;
}

type CityRequest = Pick<
  VerifyRequest,
  'cityId' | 'city' | 'region' | 'country' | 'timeZone'
>;

const CITY_LIMITS = schemaLimits.VerifyRequest.city;
const COUNTRY_CODE_PATTERN = /^[A-Z]{2}$/;

export function useCitySuggestions(choice: CityChoice): City[] {
  const query = useDebouncedValue(choice.name.trim());
  const isSearching = choice.id === undefined && query !== '';
  const {data} = useListCitiesQuery({query}, {skip: !isSearching});
  return isSearching ? (data?.items ?? []) : [];
}

/** A react-hook-form validator. */
export function validateCityChoice(choice: CityChoice): true | string {
  return (
    choice.name.trim().length >= CITY_LIMITS.minLength ||
    translateMessage('city.required')
  );
}

/** A new city takes its country and time zone from the phone. */
export function buildCityRequest(choice: CityChoice): CityRequest {
  if (choice.id !== undefined) {
    return {cityId: choice.id};
  }
  const country = getCountry();
  return {
    city: choice.name.trim(),
    region: choice.region?.trim() || null,
    country: COUNTRY_CODE_PATTERN.test(country) ? country : null,
    timeZone: getTimeZone(),
  };
}
