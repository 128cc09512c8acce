// Draws every image in app/assets: a styling chair in front of an arched mirror.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const CANVAS_SIZE = 1024;

interface Palette {
  chair: string;
  mirror: string;
  /** The opacity of the mirror's glass, which has the chair's color. */
  glassOpacity: number;
}

const ON_INDIGO: Palette = { chair: '#F7F5F1', mirror: '#F0C674', glassOpacity: 0.1 };
const SILHOUETTE: Palette = { chair: '#FFFFFF', mirror: '#FFFFFF', glassOpacity: 0 };

const MIRROR_PATH = 'M302 560V372a210 210 0 0 1 420 0V560Z';
const CHAIR_SHAPES = `
  <path d="M386 610V486a70 70 0 0 1 70-70H568a70 70 0 0 1 70 70V610Z"/>
  <path d="M272 548h64a30 30 0 0 1 30 30V630H658V578a30 30 0 0 1 30-30h64a24 24 0 0 1 0 48H718V646
    a72 72 0 0 1-72 72H378a72 72 0 0 1-72-72V596H272a24 24 0 0 1 0-48Z"/>
  <path d="M490 738h44v44c0 26 34 36 102 42a19 19 0 0 1-2 38H390a19 19 0 0 1-2-38
    c68-6 102-16 102-42Z"/>`;

/** `scale` is relative to the size that suits a full-bleed square icon. */
function drawMark({ chair, mirror, glassOpacity }: Palette, scale: number): string {
  return `
    <mask id="around-chair">
      <rect width="1024" height="548" fill="white"/>
      <g stroke="black" stroke-width="40" stroke-linejoin="round">${CHAIR_SHAPES}</g>
    </mask>
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
      <g mask="url(#around-chair)">
        <path d="${MIRROR_PATH}" fill="${chair}" fill-opacity="${glassOpacity}"
          stroke="${mirror}" stroke-width="30"/>
      </g>
      <path d="M420 318l62-62M462 338l38-38" stroke="${chair}" stroke-width="16"
        stroke-linecap="round" opacity="${glassOpacity * 4}"/>
      <g fill="${chair}">${CHAIR_SHAPES}</g>
    </g>`;
}

function drawBackground(cornerRadius: number): string {
  return `
    <linearGradient id="indigo" x2="0" y2="1">
      <stop stop-color="#2B4E92"/><stop offset="1" stop-color="#1A3262"/>
    </linearGradient>
    <rect width="1024" height="1024" rx="${cornerRadius}" fill="url(#indigo)"/>`;
}

const IMAGES = [
  // The App Store rejects an icon that has an alpha channel.
  { name: 'icon', size: 1024, isOpaque: true, svg: drawBackground(0) + drawMark(ON_INDIGO, 1) },
  // Android launchers may crop everything outside the central 61%.
  { name: 'adaptive-icon', size: 1024, svg: drawMark(ON_INDIGO, 0.66) },
  { name: 'monochrome-icon', size: 1024, svg: drawMark(SILHOUETTE, 0.66) },
  { name: 'notification-icon', size: 96, svg: drawMark(SILHOUETTE, 1.28) },
  { name: 'splash', size: 768, svg: drawBackground(512) + drawMark(ON_INDIGO, 0.92) },
  { name: 'favicon', size: 96, svg: drawBackground(224) + drawMark(ON_INDIGO, 1.15) },
];

for (const { name, size, isOpaque, svg } of IMAGES) {
  const document = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${svg}</svg>`;
  const image = sharp(Buffer.from(document)).resize(size).png({ compressionLevel: 9 });
  if (isOpaque) image.removeAlpha();
  await image.toFile(fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)));
}
