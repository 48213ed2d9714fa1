import {PHOTO_MAX_SIZE, PHOTO_QUALITY, type PhotoPicker} from '@/services';

import {createElement} from '../createElement';

function selectFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = createElement('input', {
      type: 'file',
      accept: 'image/*',
      onchange: () => resolve(input.files?.[0]),
      oncancel: () => resolve(undefined),
    });
    input.click();
  });
}

async function convertToJpeg(file: File): Promise<File> {
  const image = await createImageBitmap(file);
  const scale = Math.min(
    1,
    PHOTO_MAX_SIZE / Math.max(image.width, image.height),
  );
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  const type = 'image/jpeg';
  const jpeg = await canvas.convertToBlob({type, quality: PHOTO_QUALITY});
  return new File([jpeg], 'photo.jpg', {type});
}

export const fakePhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const selectedFile = await selectFile();
    if (!selectedFile) {
      return {status: 'cancelled'};
    }
    try {
      const file = await convertToJpeg(selectedFile);
      return {status: 'picked', photo: {uri: URL.createObjectURL(file), file}};
    } catch {
      return {status: 'failed'};
    }
  },
};
