import { button } from '../testing/locators.ts';
import { expect, test } from '../testing/test.ts';
import { fileSizes, play, recordFor, saveAs, tile } from '../videos/testing/videos.ts';

test.use({ permissions: ['camera', 'microphone'] });

test('a recording is filed, plays after a reload, and is deleted', async ({ page }) => {
  const uploads = [];
  page.on('request', (request) => request.method() !== 'GET' && uploads.push(request.url()));
  await page.goto('/videos');
  await button(page, 'Record a video').click();
  await recordFor(page, 10);
  await button(page, 'Stop recording').click();
  await saveAs(page, 'Preflight', 'Walk-arounds');

  await page.reload();
  await page.getByRole('radio', { name: 'Uncategorized' }).click();
  await expect(page.getByText('Nothing in Uncategorized')).toBeVisible();
  await page.getByRole('radio', { name: 'Walk-arounds' }).click();
  await expect(tile(page, 'Preflight')).toHaveAccessibleName(/, [\d.]+ [KM]B, 0:\d\d$/);
  await expect(tile(page, 'Preflight').locator('img')).toHaveJSProperty('naturalWidth', 640);

  const video = await play(page, 'Preflight');
  expect(await video.evaluate(({ seekable }) => seekable.end(0))).toBeGreaterThan(7);
  await video.evaluate((element) => (element.currentTime = 6));
  await expect
    .poll(() => video.evaluate(({ played }) => played.end(played.length - 1)))
    .toBeGreaterThan(6.2);

  await button(page, 'Video options').click();
  await button(page, 'Delete video').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Nothing in Walk-arounds')).toBeVisible();
  expect(await fileSizes(page, 'videos')).toEqual([]);
  expect(await fileSizes(page, 'video-thumbnails')).toEqual([]);
  expect(uploads).toEqual([]);
});
