import {useNavigation} from '@react-navigation/native';
import {useController, useForm} from 'react-hook-form';

import {validateDisplayName} from '@/data/account/displayName';
import {useUpdateProfileMutation} from '@/data/account/profileApi';
import {showFieldErrors} from '@/data/api/formErrors';
import {
  buildCityRequest,
  useCitySuggestions,
  validateCityChoice,
  type CityChoice,
} from '@/data/cities/cityChoice';
import {useAccount} from '@/data/session/hooks';
import {useSubmit} from '@/data/useSubmit';
import {translateMessage} from '@/i18n';

interface ProfileForm {
  displayName: string;
  city: CityChoice;
}

export function useEditProfileViewModel() {
  const navigation = useNavigation();
  const account = useAccount();
  const {control, handleSubmit, setError, formState} = useForm<ProfileForm>({
    defaultValues: {displayName: account.displayName, city: account.city},
  });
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
  const {submit, isSubmitting} = useSubmit(useUpdateProfileMutation(), {
    successMessage: translateMessage('settings.editProfile.saved'),
    onSuccess: () => navigation.goBack(),
    onError: error => showFieldErrors(error, ['displayName', 'city'], setError),
  });

  return {
    account,
    name,
    city,
    citySuggestions: useCitySuggestions(city.field.value),
    isDirty: formState.isDirty,
    isSubmitting,
    saveProfile: handleSubmit(values =>
      submit({
        profileRequest: {
          displayName: values.displayName,
          ...buildCityRequest(values.city),
        },
      }),
    ),
  };
}
