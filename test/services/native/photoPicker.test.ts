import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import {photoPicker} from '@/services/native/photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const ASSET = {
  uri: 'file:///cache/a.jpg',
  type: 'image/jpeg',
  fileName: 'a.jpg',
};

beforeEach(() => launchImageLibrary.mockResolvedValue({assets: [ASSET]}));

test('a picked photo is a FormData file part', async () => {
  const {photo} = await photoPicker.pickPhoto('library');

  expect(photo.file).toEqual({
    uri: ASSET.uri,
    type: 'image/jpeg',
    name: 'a.jpg',
  });
});

test('the library downsizes the photo and converts HEIC', async () => {
  await photoPicker.pickPhoto('library');

  expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({
    maxWidth: 1024,
    maxHeight: 1024,
    assetRepresentationMode: 'compatible',
  });
});

test.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'denied'],
  [{errorCode: 'camera_unavailable'}, 'failed'],
  [{assets: []}, 'failed'],
])('the response %j yields %s', async (response, status) => {
  launchCamera.mockResolvedValue(response);

  expect(await photoPicker.pickPhoto('camera')).toEqual({status});
});
