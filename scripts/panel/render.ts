import { fileURLToPath } from 'node:url';

import type { Rect } from '@checkride/core/drills';
import { renderAsync } from '@resvg/resvg-js';
import sharp from 'sharp';

import { materialDefinitions } from './materials.ts';
import { element, type Svg } from './svg.ts';

const FONTS = [
  'roboto-condensed/500Medium/RobotoCondensed_500Medium.ttf',
  'roboto-condensed/700Bold/RobotoCondensed_700Bold.ttf',
  'inter/700Bold/Inter_700Bold.ttf',
].map((file) => fileURLToPath(import.meta.resolve(`@expo-google-fonts/${file}`)));

/** Draws a part of a picture as WebP. System fonts are left out, so every machine draws the same. */
export async function render(picture: Svg, view: Rect, pixelsPerUnit: number): Promise<Buffer> {
  const svg = element(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      viewBox: [view.x, view.y, view.width, view.height].join(' '),
      width: view.width * pixelsPerUnit,
      height: view.height * pixelsPerUnit,
      fontFamily: 'Roboto Condensed',
      fontWeight: 500,
    },
    materialDefinitions(),
    picture,
  );
  const image = await renderAsync(svg, { font: { loadSystemFonts: false, fontFiles: FONTS } });
  return sharp(image.asPng()).webp({ quality: 82, smartSubsample: true }).toBuffer();
}
