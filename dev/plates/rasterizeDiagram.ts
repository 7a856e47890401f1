import { Resvg } from '@resvg/resvg-js';
import sharp from 'sharp';

import { CANVAS_HEIGHT, CANVAS_WIDTH, PALETTE, groupShapes } from './drawing';
import type { Shape } from './drawing';

const PIXEL_RATIO = 3;
const GRID_SIZE = 20;
const FONT_FILES = [
  require.resolve('@expo-google-fonts/jetbrains-mono/500Medium/JetBrainsMono_500Medium.ttf'),
  require.resolve('@expo-google-fonts/jetbrains-mono/700Bold/JetBrainsMono_700Bold.ttf'),
];

/** Renders `shapes` on the blueprint background as a palette PNG. */
export async function rasterizeDiagram(shapes: Shape[]): Promise<Buffer> {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_WIDTH}" height="${CANVAS_HEIGHT}"
      font-family="JetBrains Mono" xml:space="preserve">
      <pattern id="grid" x="-1" width="${GRID_SIZE}" height="${GRID_SIZE}" patternUnits="userSpaceOnUse">
        <path d="M ${GRID_SIZE} 0 H 0 V ${GRID_SIZE}" fill="none" stroke="#FFFFFF" stroke-opacity="0.07"/>
      </pattern>
      <rect width="100%" height="100%" fill="${PALETTE.background}"/>
      <rect width="100%" height="100%" fill="url(#grid)"/>
      ${groupShapes(shapes).markup}
    </svg>`;
  const image = new Resvg(svg, {
    fitTo: { mode: 'zoom', value: PIXEL_RATIO },
    font: { fontFiles: FONT_FILES, loadSystemFonts: false },
  }).render();
  return sharp(image.asPng()).png({ palette: true, dither: 0, effort: 4 }).toBuffer();
}
