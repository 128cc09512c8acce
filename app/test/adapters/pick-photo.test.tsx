import { expect, jest, test } from '@jest/globals';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { pickPhoto } from '../../src/adapters/pick-photo';
import { mockPickedPhoto } from '../support/photo-library';

test('the result is the bytes of the encoded photo', async () => {
  const content = Buffer.from([0xff, 0xd8, 0x00, 0x80]);
  mockPickedPhoto({ content });

  expect(Buffer.from(await pickPhoto(1000))).toEqual(content);
});

test.each([
  { width: 4000, height: 3000, expectedCalls: [[{ width: 1000 }]] },
  { width: 3000, height: 4000, expectedCalls: [[{ height: 1000 }]] },
  { width: 1000, height: 750, expectedCalls: [] },
])('a $width×$height photo is fitted to 1000 pixels', async ({ width, height, expectedCalls }) => {
  const { resize } = mockPickedPhoto({ width, height });

  await pickPhoto(1000);

  expect(resize.mock.calls).toEqual(expectedCalls);
});

test('no copy of the photo stays in the cache directory', async () => {
  const { files } = mockPickedPhoto();

  await pickPhoto(1000);

  expect(files.map((file) => file.exists)).toEqual([false, false]);
});

test('the result is null if the user cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhoto(1000)).toBeNull();
});

test('a photo that cannot be read is refused as unsupported', async () => {
  jest.mocked(launchImageLibraryAsync).mockRejectedValue(new Error('Failed to read picked image'));

  await expect(pickPhoto(1000)).rejects.toHaveProperty('problem.code', 'unsupported_image');
});
