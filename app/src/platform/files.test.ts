import { moveFile } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

import { files } from './files';

afterEach(() => jest.restoreAllMocks());

test.each(['ios', 'android'])(
  'on %s, writes of one file that overlap all succeed, and the last one stays',
  async (system) => {
    jest.replaceProperty(Platform, 'OS', system);
    await files.write('bulletin', 'first');
    await Promise.all([...'23456789'].map((text) => files.write('bulletin', text)));
    expect(await files.readText('bulletin')).toBe('9');
  },
);

test('a read that comes while iOS swaps a file finds it', async () => {
  await files.write('forecast', 'old');
  const move = moveFile.getMockImplementation();
  let read;
  moveFile.mockImplementationOnce(async (from, to) => {
    read = files.readText('forecast').catch(() => null);
    await new Promise((resolve) => setTimeout(resolve, 50));
    return move(from, to);
  });
  await files.write('forecast', 'new');
  expect(await read).toBe('new');
});

test('Android keeps the old copy until the new one is in its place', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await files.write('warnings', 'old');
  moveFile.mockRejectedValueOnce(new Error('stopped'));
  await expect(files.write('warnings', 'new')).rejects.toThrow('stopped');
  expect(await files.readText('warnings')).toBe('old');
});
