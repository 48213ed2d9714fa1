import {ActionSheet, type SheetAction} from '@/components/ActionSheet';
import {Avatar} from '@/components/Avatar';
import {Button} from '@/components/Button';
import {Column} from '@/components/Column';
import {ConfirmSheet} from '@/components/ConfirmSheet';
import type {Account} from '@/data/api';
import {translateMessage} from '@/i18n';

import {useProfilePhoto} from './useProfilePhoto';

export function PhotoSection({account}: {account: Account}) {
  const photo = useProfilePhoto();
  const hasPhoto = account.photoUrl !== null;
  const pickActions: SheetAction[] = [
    {
      icon: 'image-outline',
      label: translateMessage('settings.editProfile.chooseFromLibrary'),
      onPress: () => photo.pickPhoto('library'),
    },
    {
      icon: 'camera-outline',
      label: translateMessage('settings.editProfile.takePhoto'),
      onPress: () => photo.pickPhoto('camera'),
    },
  ];
  const removeAction: SheetAction = {
    icon: 'trash-can-outline',
    label: translateMessage('settings.editProfile.removePhoto'),
    isDestructive: true,
    onPress: () => photo.openSheet('removal'),
  };
  return (
    <Column align="center" gap="sm">
      <Avatar
        size={112}
        player={{...account, photoUrl: photo.uploadingUri ?? account.photoUrl}}
      />
      <Button
        requiresWriteAccess
        variant="outline"
        size="small"
        icon="camera-outline"
        label={translateMessage(
          hasPhoto
            ? 'settings.editProfile.changePhoto'
            : 'settings.editProfile.addPhoto',
        )}
        isLoading={photo.uploadingUri !== undefined}
        onPress={() => photo.openSheet('actions')}
      />
      <ActionSheet
        isVisible={photo.visibleSheet === 'actions'}
        title={translateMessage('settings.editProfile.photoTitle')}
        message={translateMessage('settings.editProfile.photoHint')}
        actions={hasPhoto ? [...pickActions, removeAction] : pickActions}
        onClose={photo.closeSheet}
      />
      <ConfirmSheet
        isDestructive
        isVisible={photo.visibleSheet === 'removal'}
        title={translateMessage('settings.editProfile.removeTitle')}
        message={translateMessage('settings.editProfile.removeMessage')}
        confirmLabel={removeAction.label}
        isLoading={photo.isRemoving}
        onConfirm={photo.removePhoto}
        onClose={photo.closeSheet}
      />
    </Column>
  );
}
