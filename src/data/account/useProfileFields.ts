import {type Control, useController} from 'react-hook-form';

import {translateMessage} from '@/i18n';

import {schemaLimits} from '../api/generated/limits';
import {
  type CityChoice,
  useCitySuggestions,
  validateCityChoice,
} from '../cities/cityChoice';

export interface ProfileValues {
  displayName: string;
  city: CityChoice;
}

const DISPLAY_NAME_LIMITS = schemaLimits.ProfileRequest.displayName;

function validateDisplayName(text: string): true | string {
  return (
    text.trim().length >= DISPLAY_NAME_LIMITS.minLength ||
    translateMessage('signIn.profile.nameLength', DISPLAY_NAME_LIMITS)
  );
}

/** Registers the name and the city in a form, and returns the props of `ProfileFields`. */
export function useProfileFields<Values extends ProfileValues>(
  formControl: Control<Values>,
) {
  // `Control` is invariant, so a form with more fields is not assignable to it.
  const control = formControl as unknown as Control<ProfileValues>;
  const name = useController({
    control,
    name: 'displayName',
    rules: {validate: validateDisplayName},
  });
  const city = useController({
    control,
    name: 'city',
    rules: {validate: validateCityChoice},
  });
  return {
    name: {
      value: name.field.value,
      error: name.fieldState.error?.message,
      maxLength: DISPLAY_NAME_LIMITS.maxLength,
      onChangeText: name.field.onChange,
    },
    city: {
      value: city.field.value,
      error: city.fieldState.error?.message,
      suggestions: useCitySuggestions(city.field.value),
      onChange: city.field.onChange,
    },
  };
}

export type ProfileFieldsProps = ReturnType<typeof useProfileFields>;
