import { Refusal } from '@stylist/domain/refusals';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { deleteTemporaryFile } from './temporary-files';

// Pickers can return HEIC labelled as JPEG, which the server cannot decode, so every photo is
// encoded again.
async function encodeJpeg(
  { uri, width, height }: ImagePickerAsset,
  maxEdge: number,
): Promise<ArrayBuffer> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > maxEdge) {
    context.resize(width >= height ? { width: maxEdge } : { height: maxEdge });
  }
  const image = await context.renderAsync();
  const { base64 = '', uri: jpegUri } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: 0.9,
    base64: true,
  });
  // `uri` is the picker's copy, which can hold GPS tags.
  deleteTemporaryFile(uri);
  deleteTemporaryFile(jpegUri);
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)).buffer;
}

/** Uses the system picker, which needs no photo library permission. */
export async function pickPhoto(maxEdge: number): Promise<ArrayBuffer | null> {
  try {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    return assets?.[0] ? await encodeJpeg(assets[0], maxEdge) : null;
  } catch {
    throw new Refusal('unsupported_image');
  }
}
