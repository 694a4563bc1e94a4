import { fileURLToPath } from 'node:url';

import { colors } from '@awake-now/mobile/src/ui/theme';
import sharp from 'sharp';

interface IconDefinition {
  fileName: string;
  sizePixels: number;
  /** The side of the canvas, in units in which the crescent is 52 wide. */
  canvasSize: number;
  layers: string[];
}

const OUTPUT_DIRECTORY = new URL('../../apps/mobile/assets/', import.meta.url);

const CRESCENT_PATH = 'M6-25A26 26 0 1 0 25 8 21 21 0 0 1 6-25z';
const BACKGROUND = `<circle r="200" fill="${colors.background}"/>`;
const HALO = '<circle r="62" fill="url(#halo)"/>';
const AMBER_CRESCENT = `<path d="${CRESCENT_PATH}" fill="url(#light)"/>`;
/** Android uses only the alpha channel of monochrome and notification icons. */
const WHITE_CRESCENT = `<path d="${CRESCENT_PATH}" fill="white"/>`;

/** A launcher crops an adaptive icon to its central two thirds. */
const ADAPTIVE_ICON_SIZES = { sizePixels: 1024, canvasSize: 141 };

const ICONS: IconDefinition[] = [
  {
    fileName: 'icon.png',
    sizePixels: 1024,
    canvasSize: 94,
    layers: [BACKGROUND, HALO, AMBER_CRESCENT],
  },
  { fileName: 'adaptive-icon.png', ...ADAPTIVE_ICON_SIZES, layers: [HALO, AMBER_CRESCENT] },
  { fileName: 'monochrome-icon.png', ...ADAPTIVE_ICON_SIZES, layers: [WHITE_CRESCENT] },
  {
    fileName: 'splash-icon.png',
    sizePixels: 1024,
    canvasSize: 124,
    layers: [HALO, AMBER_CRESCENT],
  },
  { fileName: 'notification-icon.png', sizePixels: 96, canvasSize: 62, layers: [WHITE_CRESCENT] },
];

function buildSvg({ sizePixels, canvasSize, layers }: IconDefinition): string {
  const viewBox = [-canvasSize / 2, -canvasSize / 2, canvasSize, canvasSize].join(' ');
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}" viewBox="${viewBox}">
      <radialGradient id="halo">
        <stop stop-color="${colors.accent}" stop-opacity=".2"/>
        <stop offset=".35" stop-color="${colors.accent}" stop-opacity=".14"/>
        <stop offset=".7" stop-color="${colors.accent}" stop-opacity=".04"/>
        <stop offset="1" stop-color="${colors.accent}" stop-opacity="0"/>
      </radialGradient>
      <linearGradient id="light" x2="0" y2="1">
        <stop stop-color="${colors.artLightStart}"/>
        <stop offset="1" stop-color="${colors.artLightEnd}"/>
      </linearGradient>
      ${layers.join('')}
    </svg>`;
}

async function writeIcon(icon: IconDefinition): Promise<void> {
  const image = sharp(Buffer.from(buildSvg(icon)));
  if (icon.layers.includes(BACKGROUND)) {
    // The App Store rejects an icon that has an alpha channel.
    image.removeAlpha();
  }
  await image.toFile(fileURLToPath(new URL(icon.fileName, OUTPUT_DIRECTORY)));
  console.log(`Wrote ${icon.fileName}`);
}

await Promise.all(ICONS.map(writeIcon));
