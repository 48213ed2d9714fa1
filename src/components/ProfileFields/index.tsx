import type {ProfileFieldsProps} from '@/data/account/useProfileFields';
import {translateMessage} from '@/i18n';

import {CityField} from '../CityField';
import {TextField} from '../TextField';

export function ProfileFields({name, city}: ProfileFieldsProps) {
  return (
    <>
      <TextField
        icon="account-outline"
        label={translateMessage('signIn.profile.name')}
        hint={translateMessage('signIn.profile.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        {...name}
      />
      <CityField {...city} />
    </>
  );
}
