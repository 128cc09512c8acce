// Each function returns SVG centered on x = 0, for a room whose floor starts at y = 146.
import type { Interior } from './interiors';

const METAL = '#55565A';
const PORCELAIN = '#F8FBFC';
const LAMPLIGHT = '#FFE6A8';

const MIRROR_PATHS: Record<Interior['mirrorShape'], string> = {
  arch: 'M-28 118V70a28 28 0 0 1 56 0v48z',
  round: 'M0 44a31 31 0 0 1 0 62a31 31 0 0 1 0-62z',
  square: 'M-26 44h52v74h-52z',
};

function drawChair({ upholstery }: Interior): string {
  return `<ellipse cy="165" rx="30" ry="5" opacity=".12"/>
    <path d="M0 140v21" stroke="${METAL}" stroke-width="4"/>
    <ellipse cy="162" rx="21" ry="4" fill="${METAL}"/>
    <rect x="-21" y="102" width="42" height="34" rx="10" fill="${upholstery}"/>
    <path d="M-7 108v18M7 108v18" stroke="#FFF" stroke-opacity=".18" stroke-linecap="round"/>
    <rect x="-27" y="129" width="54" height="13" rx="6" fill="${upholstery}"/>
    <rect x="-27" y="129" width="54" height="13" rx="6" opacity=".14"/>`;
}

export function drawStation(interior: Interior): string {
  const { trim, mirrorShape } = interior;
  return `<path d="${MIRROR_PATHS[mirrorShape]}" fill="${PORCELAIN}" stroke="${trim}" stroke-width="3"/>
    <path d="M-15 76l17-17M-12 86l25-25" stroke="#DFEAEE" stroke-width="3" stroke-linecap="round"/>
    <rect x="-36" y="117" width="72" height="4" rx="2" fill="${trim}"/>
    ${drawChair(interior)}`;
}

export function drawLamp({ trim }: Interior): string {
  return `<circle cy="54" r="14" fill="${LAMPLIGHT}" opacity=".25"/>
    <path d="M0 0v46" stroke="${trim}"/>
    <circle cy="54" r="7.5" fill="${LAMPLIGHT}"/>
    <rect x="-3" y="43" width="6" height="5" rx="1" fill="${trim}"/>`;
}

export function drawPlant(): string {
  const leaves = [-36, 36, -18, 18, 0].map(
    (angle) =>
      `<path d="M0 0C-10-20-8-38 0-52C8-38 10-20 0 0" fill="${Math.abs(angle) === 18 ? '#74A078' : '#4F7F5B'}"
        transform="translate(0 138) rotate(${angle}) scale(${1 - Math.abs(angle) / 150})"/>`,
  );
  return `<ellipse cy="157" rx="15" ry="3" opacity=".12"/>${leaves.join('')}
    <path d="M-12 134h24l-3 23h-18z" fill="${PORCELAIN}"/>`;
}

export function drawShelf({ trim, upholstery }: Interior): string {
  const bottles = [18, 13, 20, 11, 16].map((height, index) => {
    const x = index * 12 - 28;
    return `<rect x="${x + 2.5}" y="${76 - height}" width="3" height="5" fill="${METAL}"/>
      <rect x="${x}" y="${80 - height}" width="8" height="${height}" rx="2"
        fill="${index % 2 === 0 ? upholstery : PORCELAIN}"/>`;
  });
  return `${bottles.join('')}<rect x="-35" y="80" width="70" height="3.5" rx="1.5" fill="${trim}"/>`;
}

export function drawShampooUnit({ upholstery }: Interior): string {
  return `<ellipse cy="163" rx="58" ry="5" opacity=".12"/>
    <path d="M-46 112h16v32h54v18h-70z" fill="${METAL}"/>
    <path d="M-50 103v-7a5 5 0 0 1 10 0" fill="none" stroke="${METAL}" stroke-width="2"/>
    <path d="M-58 102h40c0 23-40 23-40 0z" fill="${PORCELAIN}"/>
    <path d="M-18 117l22 21h26l18 12" fill="none" stroke="${upholstery}" stroke-width="15"
      stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawWindow({ sky, trim }: Interior): string {
  const buildings = [26, 42, 20, 52, 32, 24, 38, 18].map(
    (height, index) =>
      `<g transform="translate(${index * 20 - 80} ${124 - height})">
        <rect width="19" height="${height}" fill="#6C86A8" opacity=".55"/>
        <path d="M5 6h3m3 0h3M5 13h3m3 0h3" stroke="${LAMPLIGHT}" stroke-width="3"/>
      </g>`,
  );
  return `<path d="M-80 40h160v84h-160z" fill="${sky}"/>
    <circle cx="52" cy="61" r="10" fill="#FFF6DA"/>${buildings.join('')}
    <path d="M-80 40h160v84h-160zM-27 40v84M27 40v84M-86 125h172" fill="none" stroke="${trim}" stroke-width="3"/>
    <path d="M-80 150h160l-30 34h-160z" fill="#FFF" opacity=".12"/>`;
}

export function drawCounter({ trim, upholstery }: Interior): string {
  return `<ellipse cy="161" rx="62" ry="4" opacity=".12"/>
    <rect x="12" y="91" width="26" height="17" rx="2" fill="${METAL}"/>
    <rect x="-36" y="97" width="10" height="12" rx="4" fill="${upholstery}"/>
    <path d="M-52 112h104v48h-104z" fill="${trim}"/>
    <path d="M-52 136h104" stroke="#000" stroke-opacity=".2" stroke-width="48" stroke-dasharray="6.2 1.95"/>
    <rect x="-57" y="108" width="114" height="6" rx="3" fill="${PORCELAIN}"/>`;
}

export function drawSofa({ upholstery, trim, sky }: Interior): string {
  return `<path d="M-24 52h48v40h-48z" fill="${PORCELAIN}" stroke="${trim}" stroke-width="2.5"/>
    <circle cx="8" cy="66" r="8" fill="${sky}"/>
    <path d="M-17 85a14 14 0 0 1 28 0z" fill="${upholstery}"/>
    <ellipse cy="161" rx="52" ry="4" opacity=".12"/>
    <path d="M-36 148l-3 12M36 148l3 12" stroke="${METAL}" stroke-width="3"/>
    <rect x="-42" y="110" width="84" height="32" rx="11" fill="${upholstery}"/>
    <rect x="-33" y="118" width="19" height="18" rx="5" fill="${LAMPLIGHT}"/>
    <rect x="-48" y="134" width="96" height="16" rx="7" fill="${upholstery}"/>
    <rect x="-48" y="134" width="96" height="16" rx="7" opacity=".14"/>`;
}
