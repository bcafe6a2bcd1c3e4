import { button } from '../../testing/locators.ts';
import { expect } from '../../testing/test.ts';

export const tile = (page, title) => page.getByRole('button', { name: `Play ${title},` });

export async function recordFor(page, seconds) {
  await button(page, 'Start recording').click();
  await expect
    .poll(async () => Number((await page.getByRole('timer').innerText()).split(':')[1]), {
      timeout: 30_000,
      intervals: [200],
    })
    .toBeGreaterThanOrEqual(seconds);
}

export async function saveAs(page, title, category = 'Uncategorized') {
  await page.getByLabel('Name', { exact: true }).fill(title);
  await page.getByRole('radio', { name: category }).click();
  await button(page, 'Save').click();
  await expect(tile(page, title)).toBeVisible();
  await expect(page).toHaveURL('/videos');
}

/** Opens a tile and waits until frames are being shown. Gives the video element. */
export async function play(page, title) {
  await tile(page, title).click();
  const video = page.locator('video');
  await expect
    .poll(() => video.evaluate(({ played }) => (played.length > 0 ? played.end(0) : 0)))
    .toBeGreaterThan(0.5);
  expect(await video.evaluate(({ videoWidth }) => videoWidth)).toBeGreaterThan(0);
  return video;
}

/** The size of each file in a folder of the browser's storage. */
export function fileSizes(page, folder) {
  return page.evaluate(async (name) => {
    const root = await navigator.storage.getDirectory();
    const files = (await root.getDirectoryHandle(name, { create: true })).values();
    return Array.fromAsync(files, async (handle) => (await handle.getFile()).size);
  }, folder);
}

/** Starts a recording, and waits until a few seconds of it are on disk. */
export async function recordToDisk(page, activate = (shutter) => shutter.click()) {
  await activate(button(page, 'Start recording'));
  const bytesOnDisk = async () => (await fileSizes(page, 'videos')).reduce((a, b) => a + b, 0);
  const sizes = new Set();
  await expect
    .poll(async () => sizes.add(await bytesOnDisk()).size, {
      timeout: 30_000,
      intervals: [200],
    })
    .toBeGreaterThan(3);
}
