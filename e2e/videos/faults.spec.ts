import { statSync } from 'node:fs';

import { expectAccessible } from '../testing/expectAccessible.ts';
import { button } from '../testing/locators.ts';
import { expect, goOffline, test } from '../testing/test.ts';
import { fileSizes, play, recordToDisk, saveAs } from './testing/videos.ts';

test.use({ permissions: ['camera', 'microphone'] });

/** Sets the real quota, which Chromium enforces but does not report to the page. */
async function setQuota(page, quotaSize) {
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', {
    origin: new URL(page.url()).origin,
    quotaSize,
  });
}

const previewTracks = (page) =>
  page.getByLabel('Camera preview').evaluateHandle((video) => video.srcObject.getTracks());

test('a tab that dies while recording offers the clip at the next start', async ({
  page,
  context,
}) => {
  await page.goto('/videos/record');
  await recordToDisk(page);
  const session = await context.newCDPSession(page);
  const crashed = page.waitForEvent('crash');
  session.send('Page.crash').catch(() => {});
  await crashed;
  await page.close();

  const next = await context.newPage();
  await next.goto('/study');
  await expect(next.getByText('Your recording was kept')).toBeVisible();
  await button(next, 'Name it').click();
  await saveAs(next, 'Rescued');
  await play(next, 'Rescued');
});

test('low storage warns, then stops and keeps the clip, then refuses', async ({ page }) => {
  await page.goto('/videos');
  await setQuota(page, 400e6);
  await button(page, 'Record a video').click();
  await expect(page.getByText('Storage is low')).toBeVisible();
  await recordToDisk(page);
  await expectAccessible(page);

  await setQuota(page, 90e6);
  await expect(page.getByText('Stopped for lack of storage')).toBeVisible();
  await expectAccessible(page);
  await saveAs(page, 'Cut short');
  await expectAccessible(page);

  await button(page, 'Record a video').click();
  await expect(page.getByText('Not enough storage to record')).toBeVisible();
  await expect(button(page, 'Start recording')).toBeDisabled();
});

test('going back while recording offline keeps the clip and turns the camera off', async ({
  page,
}) => {
  await page.goto('/videos');
  await goOffline(page);
  await button(page, 'Record a video').click();
  await recordToDisk(page);
  const tracks = await previewTracks(page);
  await page.goBack();

  await button(page, 'Name it').click();
  expect(await tracks.evaluate((all) => all.map(({ readyState }) => readyState))).toEqual([
    'ended',
    'ended',
  ]);
  await saveAs(page, 'Run-up 1/2');

  await button(page, 'Options for Run-up 1/2').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Share').click(),
  ]);
  expect(download.suggestedFilename()).toBe('Run-up 1-2.mp4');
  expect([statSync(await download.path()).size]).toEqual(await fileSizes(page, 'videos'));
});

test('a WebM recording that a call interrupts is kept, with a length to seek in', async ({
  page,
}) => {
  // Firefox records only WebM.
  await page.addInitScript(() => (MediaRecorder.isTypeSupported = (type) => type.includes('webm')));
  await page.goto('/videos/record');
  await button(page, 'Use the front camera').click();
  await recordToDisk(page);
  const tracks = await previewTracks(page);
  await tracks.evaluate(([track]) => track.dispatchEvent(new Event('mute')));

  await expect(page.getByText('The recording was interrupted')).toBeVisible();
  await saveAs(page, 'Lesson', 'Ground school');
  const video = await play(page, 'Lesson');
  expect(await video.evaluate(({ seekable }) => seekable.end(0))).toBeLessThan(60);
});

test('a refused microphone is explained, and Try again finds it allowed', async ({
  page,
  context,
}) => {
  await context.clearPermissions();
  await context.grantPermissions(['camera']);
  await page.goto('/videos/record');
  await expect(page.getByText('Microphone access is off')).toBeVisible();
  await expect(page.getByText(/open the site settings/)).toBeVisible();

  await context.grantPermissions(['microphone']);
  await button(page, 'Try again').click();
  await expect(button(page, 'Start recording')).toBeEnabled();
});
