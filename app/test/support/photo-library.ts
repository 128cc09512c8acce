import { jest } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** Makes the system picker return a photo of the given size, which encodes to `content`. */
export function mockPickedPhoto({
  width = 800,
  height = 600,
  content = Buffer.from([0xff, 0xd8]),
} = {}) {
  const files = [new File(Paths.cache, 'picked.heic'), new File(Paths.cache, 'encoded.jpg')];
  for (const file of files) file.create({ overwrite: true });
  const [picked, encoded] = files;

  const resize = jest.fn();
  const saveAsync = async () => ({ uri: encoded.uri, base64: content.toString('base64') });
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ assets: [{ uri: picked.uri, width, height }] });
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue({ resize, renderAsync: async () => ({ saveAsync }) });
  return { resize, files };
}
