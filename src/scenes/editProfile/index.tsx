import {Button} from '@/components/Button';
import {CityField} from '@/components/CityField';
import {Column} from '@/components/Column';
import {DiscardGuard} from '@/components/DiscardGuard';
import {ListGroup} from '@/components/ListGroup';
import {ListRow} from '@/components/ListRow';
import {OfflineBanner} from '@/components/OfflineBanner';
import {Screen} from '@/components/Screen';
import {SectionHeader} from '@/components/SectionHeader';
import {TextField} from '@/components/TextField';
import {DISPLAY_NAME_LIMITS} from '@/data/account/displayName';
import {formatLongDate, translateMessage} from '@/i18n';

import {PhotoSection} from './PhotoSection';
import {useEditProfileViewModel} from './useEditProfileViewModel';

export function EditProfileScene() {
  const {
    account,
    name,
    city,
    citySuggestions,
    isDirty,
    isSubmitting,
    saveProfile,
  } = useEditProfileViewModel();
  return (
    <Screen
      title={translateMessage('settings.editProfile.title')}
      footer={
        <Button
          requiresWriteAccess
          variant="gradient"
          label={translateMessage('common.save')}
          isLoading={isSubmitting}
          onPress={saveProfile}
        />
      }>
      <OfflineBanner />
      <PhotoSection account={account} />
      <Column gap="lg">
        <TextField
          icon="account-outline"
          label={translateMessage('signIn.profile.name')}
          hint={translateMessage('signIn.profile.nameHint')}
          error={name.fieldState.error?.message}
          value={name.field.value}
          maxLength={DISPLAY_NAME_LIMITS.maxLength}
          autoComplete="name"
          autoCapitalize="words"
          onChangeText={name.field.onChange}
        />
        <CityField
          value={city.field.value}
          suggestions={citySuggestions}
          error={city.fieldState.error?.message}
          onChange={city.field.onChange}
        />
      </Column>
      <SectionHeader
        title={translateMessage('settings.editProfile.privateDetails')}
      />
      <ListGroup>
        <ListRow
          icon="email-outline"
          title={account.email}
          subtitle={translateMessage('signIn.email.label')}
        />
        <ListRow
          icon="cake-variant-outline"
          title={formatLongDate(account.birthDate)}
          subtitle={translateMessage('signIn.profile.birthDate')}
        />
      </ListGroup>
      <DiscardGuard isActive={isDirty && !isSubmitting} />
    </Screen>
  );
}
