import sharp from 'sharp';

import { phone } from '../../dev/chromium.ts';

const { width, height } = phone.viewport;
const BEZEL = 8;
const CORNER = 20;
const GAP = 24;
const BEZEL_COLOR = '#2B3845';
const FRAME = { width: width + 2 * BEZEL, height: height + 2 * BEZEL };

function outline(fill: string): Buffer {
  return Buffer.from(
    `<svg width="${FRAME.width}" height="${FRAME.height}">
      <rect x="${BEZEL / 2}" y="${BEZEL / 2}" width="${width + BEZEL}" height="${height + BEZEL}"
        rx="${CORNER}" fill="${fill}" stroke="${BEZEL_COLOR}" stroke-width="${BEZEL}" />
    </svg>`,
  );
}

function framed(screen: Buffer): Promise<Buffer> {
  return sharp(outline('black'))
    .composite([{ input: screen, blend: 'atop' }, { input: outline('none') }])
    .png()
    .toBuffer();
}

/** Sets screens side by side on a clear ground, which suits a light page and a dark one. */
export async function drawStrip(screens: Buffer[]): Promise<Buffer> {
  const phones = await Promise.all(screens.map(framed));
  const pitch = FRAME.width + GAP;
  const size = { width: phones.length * pitch - GAP, height: FRAME.height };
  return sharp({ create: { ...size, channels: 4, background: 'transparent' } })
    .composite(phones.map((input, index) => ({ input, left: index * pitch, top: 0 })))
    .webp({ quality: 82, smartSubsample: true })
    .toBuffer();
}
