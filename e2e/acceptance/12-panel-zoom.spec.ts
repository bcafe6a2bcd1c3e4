import sharp from 'sharp';

import { touchscreen } from '../../dev/touchscreen.ts';
import { expect, goOffline, test } from '../testing/test.ts';

test.use({ deviceScaleFactor: 2 });

/** Counts neighbouring pixels that differ by half the range. Blur leaves next to none. */
async function hardEdges(picture: Buffer): Promise<number> {
  const { data, info } = await sharp(picture)
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return data.filter(
    (value, index) => index % info.width > 0 && Math.abs(value - data[index - 1]) > 128,
  ).length;
}

test('offline, the panel pinches to 6× and stays sharp', async ({ page }) => {
  await page.goto('/study');
  await goOffline(page);
  await page.getByRole('button', { name: /^Cockpit Panel/ }).tap();

  const frame = page.getByRole('img', { name: /^Drawing of the/ });
  const drawing = frame.locator('img');
  await drawing.evaluate((image: HTMLImageElement) => image.decode());
  const whole = await drawing.boundingBox();
  const zoom = async () => (await drawing.boundingBox()).width / whole.width;

  const fingers = await touchscreen(page);
  const switches = { x: whole.x + whole.width * 0.4, y: whole.y + whole.height * 0.25 };
  await fingers.pinch(switches, 30, 290);
  await expect.poll(zoom).toBeCloseTo(6);
  await expect(page.getByText('6.0×')).toBeVisible();

  const pixels = await drawing.evaluate((image: HTMLImageElement) => image.naturalWidth);
  expect(pixels).toBeGreaterThan(whole.width * 6 * 2);
  const shown = await frame.screenshot();
  const softened = await sharp(shown).blur(1).toBuffer();
  expect(await hardEdges(shown)).toBeGreaterThan(100 + 20 * (await hardEdges(softened)));

  await fingers.doubleTap(switches);
  await expect.poll(zoom).toBeCloseTo(1);
});
