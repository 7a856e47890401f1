/** Draws the app icon, the Android adaptive icon layers and the splash mark. */
import path from 'node:path';

import sharp from 'sharp';

import { BRAND_MARK_PATH } from '../../src/theme/brandMark';
import { LIGHT_PALETTE } from '../../src/theme/tokens';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../src/assets/brand');
const ICON_SIZE = 1024;
const MARK_BOX_SIZE = 24;

const BACKGROUND = `
  <rect width="100%" height="100%" fill="${LIGHT_PALETTE.header}"/>
  <circle cx="90" cy="90" r="800" fill="${LIGHT_PALETTE.headerAccent}"/>`;

/** `widthFraction` is the share of the icon's width that the mark's box takes. */
function drawMark(widthFraction: number): string {
  const offset = (ICON_SIZE * (1 - widthFraction)) / 2;
  const scale = (ICON_SIZE * widthFraction) / MARK_BOX_SIZE;
  return `<path transform="translate(${offset} ${offset}) scale(${scale})" d="${BRAND_MARK_PATH}"
    fill="none" stroke="#FFFFFF" stroke-width="1.8" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function rasterizeIcon(content: string): sharp.Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${ICON_SIZE}" height="${ICON_SIZE}">${content}</svg>`;
  return sharp(Buffer.from(svg));
}

// The App Store refuses an icon with an alpha channel. Android masks all but the central 61%.
const IMAGES = {
  'icon.png': rasterizeIcon(BACKGROUND + drawMark(0.66)).removeAlpha(),
  'adaptive-background.png': rasterizeIcon(BACKGROUND),
  'adaptive-foreground.png': rasterizeIcon(drawMark(0.46)),
  'splash-mark.png': rasterizeIcon(drawMark(0.8)),
};

for (const [fileName, image] of Object.entries(IMAGES)) {
  void image.toFile(path.join(OUTPUT_DIRECTORY, fileName));
}
