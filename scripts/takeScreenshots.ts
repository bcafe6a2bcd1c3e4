// Takes the README's pictures from the production web build: `npm run screenshots`.
import { mkdir, writeFile } from 'node:fs/promises';

import { seedDevice } from '../bench/harness/seedDevice.ts';
import { withWebApp } from '../bench/harness/withWebApp.ts';
import { drawStrip } from './screenshots/drawStrip.ts';
import { flyStrip } from './screenshots/flyStrip.ts';
import { studyStrip } from './screenshots/studyStrip.ts';

const FOLDER = new URL('../docs/screenshots/', import.meta.url);

/** Time for pictures to decode and motion to end. */
const SETTLE_MS = 1500;

await mkdir(FOLDER, { recursive: true });
await withWebApp(async ({ newDevice }) => {
  for (const { file, seed, scenes } of [studyStrip, flyStrip]) {
    const page = await newDevice();
    await seedDevice(page, seed);
    const screens = [];
    for (const show of scenes) {
      await show(page);
      await page.waitForTimeout(SETTLE_MS);
      screens.push(await page.screenshot());
    }
    const picture = await drawStrip(screens);
    await writeFile(new URL(file, FOLDER), picture);
    console.log(`${file}: ${Math.ceil(picture.length / 1000)} kB`);
  }
});
