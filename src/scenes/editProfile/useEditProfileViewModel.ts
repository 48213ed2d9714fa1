import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';

import {useUpdateProfileMutation} from '@/data/account/profileApi';
import {
  useProfileFields,
  type ProfileValues,
} from '@/data/account/useProfileFields';
import {showFieldErrors} from '@/data/api/formErrors';
import {buildCityRequest} from '@/data/cities/cityChoice';
import {useAccount} from '@/data/session/hooks';
import {useSubmit} from '@/data/useSubmit';
import {translateMessage} from '@/i18n';

export function useEditProfileViewModel() {
  const navigation = useNavigation();
  const account = useAccount();
  const {control, handleSubmit, setError, formState} = useForm<ProfileValues>({
    defaultValues: {displayName: account.displayName, city: account.city},
  });
  const profileFields = useProfileFields(control);
  const {submit, isSubmitting} = useSubmit(useUpdateProfileMutation(), {
    successMessage: translateMessage('settings.editProfile.saved'),
    onSuccess: () => navigation.goBack(),
    onError: error => showFieldErrors(error, ['displayName', 'city'], setError),
  });

  return {
    account,
    profileFields,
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
