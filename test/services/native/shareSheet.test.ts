import {Share} from 'react-native';
import FileShare from 'react-native-share';

import {shareSheet} from '@/services/native/shareSheet';

import {setPlatform} from './setPlatform';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const URL = 'https://cueline.test/t/1';
const FILE = {
  title: 'Your data',
  fileName: 'cueline.json',
  mimeType: 'application/json',
  text: '{"name":"Мира 🎱"}',
};

test.each([
  ['ios', {message: 'Final', url: URL}],
  ['android', {message: `Final\n${URL}`}],
])('shared text includes the link on %s', async (platform, expectedContent) => {
  setPlatform(platform);
  jest.spyOn(Share, 'share').mockResolvedValue({action: 'sharedAction'});

  await shareSheet.share({title: 'Open', message: 'Final', url: URL});

  expect(Share.share.mock.lastCall[0]).toMatchObject(expectedContent);
});

test('a shared file is encoded as UTF-8', async () => {
  await shareSheet.shareFile(FILE);

  expect(FileShare.open.mock.lastCall[0].url).toBe(
    `data:application/json;base64,${Buffer.from(FILE.text).toString('base64')}`,
  );
});

test.each([
  ['ios', 'cueline.json'],
  ['android', 'cueline'],
])(
  'on %s the library receives the file name %s',
  async (platform, expectedName) => {
    setPlatform(platform);

    await shareSheet.shareFile(FILE);

    expect(FileShare.open.mock.lastCall[0].filename).toBe(expectedName);
  },
);
