import sharp from 'sharp';
import type { Interior } from './interiors';
import { drawScene, type SceneName } from './scenes';

const SVG_LOADER = { operation: ['VipsForeignLoadSvgBuffer'] };

/**
 * Returns a JPEG of each scene. The server blocks sharp's SVG loader for the whole process, and
 * this function unblocks it while it runs, so call it only before the API accepts uploads.
 */
export async function renderPictures(interior: Interior, scenes: SceneName[]): Promise<Buffer[]> {
  sharp.unblock(SVG_LOADER);
  try {
    const documents = scenes.map((scene) => Buffer.from(drawScene(interior, scene)));
    return await Promise.all(documents.map((svg) => sharp(svg).jpeg({ quality: 98 }).toBuffer()));
  } finally {
    sharp.block(SVG_LOADER);
  }
}
