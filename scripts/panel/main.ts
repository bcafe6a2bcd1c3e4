// Draws the Cessna 162's panel into content/: `npm run draw:panel`.
import { writeFile } from 'node:fs/promises';

import { format, resolveConfig } from 'prettier';

import { fixedPanel } from './fixedPanel.ts';
import { BOUNDS } from './layout.ts';
import { movingParts, partsAtRest } from './movingParts.ts';
import { render } from './render.ts';
import { spriteSheet } from './spriteSheet.ts';
import { element } from './svg.ts';

const FOLDER = new URL('../../content/aircraft/cessna-162/panel/', import.meta.url);

/** 6300 by 3500 pixels, or 88 MB decoded. Android refuses to draw a bitmap over 100 MB. */
const VIEWER_PIXELS_PER_UNIT = 10;

/** The drills magnify less than the viewer does, and may be open on top of it. */
const DRILL_PIXELS_PER_UNIT = 8;

async function save(name: string, data: Buffer | string): Promise<void> {
  await writeFile(new URL(name, FOLDER), data);
  console.log(`${name}: ${Math.ceil(data.length / 1000)} kB`);
}

const fixed = fixedPanel();
const whole = fixed + partsAtRest();
const hideLettering = element('style', {}, '.lettering { display: none }');
const { sheet, picture } = spriteSheet(movingParts());
const rounded = JSON.stringify(sheet, (_, value: unknown) =>
  typeof value === 'number' ? Number(value.toFixed(3)) : value,
);

await save('panel.webp', await render(whole, BOUNDS, VIEWER_PIXELS_PER_UNIT));
await save('unlabelled.webp', await render(hideLettering + whole, BOUNDS, DRILL_PIXELS_PER_UNIT));
await save('fixed.webp', await render(fixed, BOUNDS, DRILL_PIXELS_PER_UNIT));
await save('parts.webp', await render(picture, sheet.bounds, DRILL_PIXELS_PER_UNIT));
await save(
  'parts.json',
  await format(rounded, { ...(await resolveConfig(import.meta.url)), parser: 'json' }),
);
