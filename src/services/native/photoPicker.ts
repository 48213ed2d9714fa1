import {
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';

import {PHOTO_MAX_SIZE, PHOTO_QUALITY} from '../photoLimits';
import type {PhotoPicker} from '../types';

const OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: PHOTO_MAX_SIZE,
  maxHeight: PHOTO_MAX_SIZE,
  quality: PHOTO_QUALITY,
  // Converts HEIC, which the server cannot decode, to JPEG.
  assetRepresentationMode: 'compatible',
};

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    const {assets, didCancel, errorCode} = await (source === 'camera'
      ? launchCamera({...OPTIONS, cameraType: 'front'})
      : launchImageLibrary(OPTIONS));
    if (didCancel) {
      return {status: 'cancelled'};
    }
    const {
      uri,
      type = 'image/jpeg',
      fileName = 'photo.jpg',
    } = assets?.[0] ?? {};
    if (!uri) {
      return {status: errorCode === 'permission' ? 'denied' : 'failed'};
    }
    return {status: 'picked', photo: {uri, file: {uri, type, name: fileName}}};
  },
};
