import {useNavigation} from '@react-navigation/native';
import {useController, useForm} from 'react-hook-form';

import {useSuggestClubMutation} from '@/data/api';
import {showFieldErrors} from '@/data/api/formErrors';
import {schemaLimits} from '@/data/api/generated/limits';
import {
  buildCityRequest,
  useCitySuggestions,
  validateCityChoice,
  type CityChoice,
} from '@/data/cities/cityChoice';
import {useAccount} from '@/data/session/hooks';
import {useSubmit} from '@/data/useSubmit';
import {createLengthValidator} from '@/data/validators';
import {translateMessage} from '@/i18n';

import {useClubPin} from './useClubPin';

interface ClubForm {
  name: string;
  city: CityChoice;
  address: string;
  tables: string;
}

export const CLUB_LIMITS = schemaLimits.ClubRequest;

const validateName = createLengthValidator(CLUB_LIMITS.name);

function validateTables(text: string): true | string {
  const {minimum, maximum} = CLUB_LIMITS.tables;
  const count = Number(text);
  const isValid =
    Number.isInteger(count) && count >= minimum && count <= maximum;
  return (
    text.trim() === '' ||
    isValid ||
    translateMessage('clubs.suggest.tablesRange', {minimum, maximum})
  );
}

export function useSuggestClubViewModel() {
  const navigation = useNavigation();
  const account = useAccount();
  const pin = useClubPin();
  const {control, handleSubmit, setError, formState} = useForm<ClubForm>({
    defaultValues: {name: '', city: account.city, address: '', tables: ''},
  });
  const fields = {
    name: useController({
      control,
      name: 'name',
      rules: {validate: validateName},
    }),
    city: useController({
      control,
      name: 'city',
      rules: {validate: validateCityChoice},
    }),
    address: useController({control, name: 'address'}),
    tables: useController({
      control,
      name: 'tables',
      rules: {validate: validateTables},
    }),
  };
  const {submit, isSubmitting} = useSubmit(useSuggestClubMutation(), {
    successMessage: translateMessage('clubs.suggest.sent'),
    onSuccess: () => navigation.goBack(),
    onError: error =>
      showFieldErrors(error, ['name', 'city', 'address', 'tables'], setError),
  });

  return {
    fields,
    pin,
    citySuggestions: useCitySuggestions(fields.city.field.value),
    isDirty: formState.isDirty,
    isSubmitting,
    submitSuggestion: handleSubmit(({name, city, address, tables}) =>
      submit({
        clubRequest: {
          ...buildCityRequest(city),
          name,
          address,
          tables: Number(tables) || null,
          lat: pin.coordinates?.latitude,
          lng: pin.coordinates?.longitude,
        },
      }),
    ),
  };
}
