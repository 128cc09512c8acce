import type { Page } from '@playwright/test';
import sharp from 'sharp';

const FIGURE_STYLE = `
  figure { display: inline-flex; gap: 16px; margin: 0; padding: 16px; background: #d9d6cf }
  img { height: 560px; border-radius: 16px }`;

/** Writes `screenshots` side by side, at one height, as a WebP file. */
export async function writeFigure(page: Page, screenshots: Buffer[], path: string) {
  const images = screenshots.map(
    (png) => `<img src="data:image/png;base64,${png.toString('base64')}">`,
  );
  await page.setContent(`<style>${FIGURE_STYLE}</style><figure>${images.join('')}</figure>`);
  await sharp(await page.locator('figure').screenshot())
    .webp({ quality: 78 })
    .toFile(path);
}
