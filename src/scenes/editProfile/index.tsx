import {Button} from '@/components/Button';
import {Column} from '@/components/Column';
import {DiscardGuard} from '@/components/DiscardGuard';
import {ListGroup} from '@/components/ListGroup';
import {ListRow} from '@/components/ListRow';
import {OfflineBanner} from '@/components/OfflineBanner';
import {ProfileFields} from '@/components/ProfileFields';
import {Screen} from '@/components/Screen';
import {SectionHeader} from '@/components/SectionHeader';
import {formatLongDate, translateMessage} from '@/i18n';

import {PhotoSection} from './PhotoSection';
import {useEditProfileViewModel} from './useEditProfileViewModel';

export function EditProfileScene() {
  const {account, profileFields, isDirty, isSubmitting, saveProfile} =
    useEditProfileViewModel();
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
        <ProfileFields {...profileFields} />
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
