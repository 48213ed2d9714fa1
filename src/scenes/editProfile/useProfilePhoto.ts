import {useState} from 'react';

import {
  useRemovePhotoMutation,
  useUploadPickedPhotoMutation,
} from '@/data/account/profileApi';
import {useSubmit} from '@/data/useSubmit';
import {translateMessage} from '@/i18n';
import {useServices, type PhotoSource} from '@/services';
import {showErrorToast} from '@/services/toasts';

export function useProfilePhoto() {
  const {photoPicker} = useServices();
  const [visibleSheet, setVisibleSheet] = useState<'actions' | 'removal'>();
  const closeSheet = () => setVisibleSheet(undefined);
  const upload = useSubmit(useUploadPickedPhotoMutation(), {
    successMessage: translateMessage('settings.editProfile.photoSaved'),
  });
  const removal = useSubmit(useRemovePhotoMutation(), {
    successMessage: translateMessage('settings.editProfile.photoRemoved'),
    onSuccess: closeSheet,
  });

  async function pickPhoto(source: PhotoSource) {
    const result = await photoPicker.pickPhoto(source);
    if (result.status === 'picked') {
      await upload.submit(result.photo);
    } else if (result.status === 'denied') {
      showErrorToast(translateMessage('settings.editProfile.photoDenied'));
    } else if (result.status === 'failed') {
      showErrorToast(translateMessage('settings.editProfile.photoFailed'));
    }
  }

  return {
    visibleSheet,
    openSheet: setVisibleSheet,
    closeSheet,
    pickPhoto,
    uploadingUri: upload.pendingArg?.uri,
    removePhoto: () => removal.submit(),
    isRemoving: removal.isSubmitting,
  };
}
