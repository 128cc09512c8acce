import { Refusal } from '@stylist/domain/refusals';
import sharp from 'sharp';

// Enough for a 50-megapixel phone camera.
const MAX_INPUT_PIXELS = 52_000_000;

// Uploads reach only these three decoders; the SVG one, for example, can reference other files.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
// No photo is processed twice, so libvips's operation cache would only retain memory.
sharp.cache(false);

function refuseImage(): never {
  throw new Refusal('unsupported_image');
}

/** Returns an upright JPEG without metadata. The format is detected from `content` alone. */
export async function processPhoto(content: Buffer, maxEdge: number): Promise<Buffer> {
  if (content.length === 0) refuseImage();
  // The pixel limit is checked from the header, to tell it apart from a decoding failure.
  const image = sharp(content, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata().catch(refuseImage);
  if (width * height > MAX_INPUT_PIXELS) throw new Refusal('image_too_large');
  return image
    .rotate()
    .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(refuseImage);
}
