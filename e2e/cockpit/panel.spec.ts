import sharp from 'sharp';

import { centreOf } from '../../core/src/drills/index.ts';
import { touchscreen } from '../../dev/touchscreen.ts';
import { expect, test } from '../testing/test.ts';
import { panel, press, regionNamed } from './testing/touchPanel.ts';

const picture = (page) => page.getByTestId('zoom-view').locator('img').filter({ visible: true });

test('a tap at any zoom tells what a control does, and leads to its cards', async ({ page }) => {
  async function tap(name: string) {
    await picture(page).scrollIntoViewIfNeeded();
    const box = await picture(page).boundingBox();
    const { x, y } = centreOf(regionNamed(name).box);
    const scale = box.width / panel.bounds.width;
    await page.touchscreen.tap(
      box.x + (x - panel.bounds.x) * scale,
      box.y + (y - panel.bounds.y) * scale,
    );
  }
  const details = page.getByRole('region', { name: 'About this control' });
  await page.goto('/study/panel');

  await tap('FUEL SHUTOFF valve');
  await expect(details).toContainText('Fully out is OFF');
  await expect(details).toContainText('Its place is inferred');

  await tap('Parking brake');
  await expect(details).toContainText('POH 162PHUS-04, pp. 4-18, 4-19');
  await press(page, 'Study this card');
  await expect(page).toHaveURL(/practice\/c162-parking-brake/);
});

test('sideways, the panel zooms by wheel and buttons, and pans by finger and buttons', async ({
  page,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await page.goto('/study/panel');
  await press(page, 'Zoom in');
  await expect(page.getByText('1.6×')).toBeVisible();
  await page.mouse.move(400, 200);
  await page.mouse.wheel(0, -2000);
  await expect(page.getByText('6.0×')).toBeVisible();

  const before = await picture(page).boundingBox();
  await press(page, 'Show pan buttons');
  await press(page, 'Look up');
  await expect
    .poll(async () => (await picture(page).boundingBox()).y)
    .toBeGreaterThan(before.y + 100);
  await press(page, 'Show zoom buttons');
  await (await touchscreen(page)).drag({ x: 200, y: 200 }, { x: 500, y: 200 });
  await expect
    .poll(async () => (await picture(page).boundingBox()).x)
    .toBeGreaterThan(before.x + 100);

  await page.keyboard.press('0');
  await expect(page.getByText('1.0×')).toBeVisible();
});

test('a photo is kept and shared at full resolution until removed, and bad files are refused', async ({
  page,
}) => {
  async function choose(buffer: Buffer, mimeType = 'image/jpeg') {
    const chooser = page.waitForEvent('filechooser');
    await press(page, 'Choose photo');
    await (await chooser).setFiles({ name: 'cockpit.jpg', mimeType, buffer });
  }
  const photo = (width: number, height: number) =>
    sharp({ create: { width, height, channels: 3, background: 'teal' } })
      .jpeg()
      .toBuffer();
  await page.goto('/study/panel/photos');

  await choose(Buffer.from('not a picture'));
  await expect(page.getByRole('alert')).toContainText('could not be read as a photo');
  await choose(await photo(6000, 5000));
  await expect(page.getByRole('alert')).toContainText('30 megapixels, and the limit is 25');
  await choose(Buffer.from('%PDF'), 'application/pdf');
  await expect(page.getByRole('alert')).toContainText('could not be read as a photo');

  await choose(await photo(4032, 3024));
  await expect(page.getByText('4032 × 3024')).toBeVisible();
  await page.reload();
  await page.getByText('4032 × 3024').tap();
  await expect(picture(page)).toHaveJSProperty('naturalWidth', 4032);

  const download = page.waitForEvent('download');
  await press(page, 'Share photo');
  expect(await sharp(await (await download).path()).metadata()).toMatchObject({ width: 4032 });

  await press(page, 'Remove photo');
  await press(page, 'Remove');
  await expect(page.getByText('No photos yet')).toBeVisible();
});

test('a memory item opens as a checklist that is redrawn when zoomed', async ({ page }) => {
  await page.goto('/study/memory');
  await expect(page.getByRole('button', { name: /memory steps?$/ })).toHaveCount(9);
  await page.getByRole('button', { name: /^Engine fire in flight/ }).tap();
  await expect(page.getByRole('img', { name: /checklist/ })).toContainText(
    'MASTER switch (ALT only)',
  );

  await (await touchscreen(page)).pinch({ x: 195, y: 330 }, 30, 300);
  await expect(page.getByText('6.0×')).toBeVisible();
  // Shown at the size at which it is laid out, it is sharp where an SVG is a bitmap too.
  const redrawn = page.getByTestId('redrawn-checklist').locator('svg');
  const frame = await page.getByRole('img', { name: /checklist/ }).boundingBox();
  const shown = await redrawn.boundingBox();
  expect(Number(await redrawn.getAttribute('width'))).toBeCloseTo(shown.width, 0);
  for (const side of ['x', 'y', 'width', 'height']) expect(shown[side]).toBeCloseTo(frame[side], 0);
});
