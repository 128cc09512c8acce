import {
  drawCounter,
  drawLamp,
  drawPlant,
  drawShampooUnit,
  drawShelf,
  drawSofa,
  drawStation,
  drawWindow,
} from './furniture';
import type { Interior } from './interiors';

interface Layer {
  draw: (interior: Interior) => string;
  /** The x coordinate of each copy, from -200 to 200. */
  centers: number[];
}

/** Layers are listed from back to front. */
const SCENES = {
  stations: [
    { draw: drawLamp, centers: [-54, 54] },
    { draw: drawPlant, centers: [-174, 174] },
    { draw: drawStation, centers: [-108, 0, 108] },
  ],
  window: [
    { draw: drawWindow, centers: [-92] },
    { draw: drawLamp, centers: [99] },
    { draw: drawPlant, centers: [-172] },
    { draw: drawStation, centers: [50, 148] },
  ],
  shampoo: [
    { draw: drawShelf, centers: [-98, 52] },
    { draw: drawLamp, centers: [-168, -23, 122] },
    { draw: drawPlant, centers: [160] },
    { draw: drawShampooUnit, centers: [-108, 42] },
  ],
  reception: [
    { draw: drawShelf, centers: [-96] },
    { draw: drawLamp, centers: [-156, -36, 168] },
    { draw: drawPlant, centers: [8] },
    { draw: drawCounter, centers: [-96] },
    { draw: drawSofa, centers: [104] },
  ],
} satisfies Record<string, Layer[]>;

export type SceneName = keyof typeof SCENES;

/** Returns an SVG document. The top and bottom eighths hold no subject, since cards crop them. */
export function drawScene(interior: Interior, sceneName: SceneName): string {
  const groups = SCENES[sceneName].flatMap(({ draw, centers }: Layer) =>
    centers.map((x) => `<g transform="translate(${x} 0)">${draw(interior)}</g>`),
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="600" viewBox="-200 0 400 200">
    <rect x="-200" width="400" height="200" fill="${interior.wall}"/>
    <rect x="-200" y="108" width="400" height="38" opacity=".05"/>
    <rect x="-200" y="146" width="400" height="54" fill="${interior.trim}"/>
    <path d="M-200 156h400M-200 169h400M-200 185h400" stroke="#000" stroke-opacity=".06"/>
    ${groups.join('')}
  </svg>`;
}
