import sharp from 'sharp';

import { expect, press } from './test.ts';

export const BACKUP = 'app/src/store/fixtures/backup-1.jsonl';

export async function photoFile(width = 400) {
  const picture = sharp({ create: { width, height: 300, channels: 3, background: 'teal' } });
  return { name: 'cockpit.jpg', mimeType: 'image/jpeg', buffer: await picture.jpeg().toBuffer() };
}

export async function chooseFile(page, buttonName, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, buttonName)]);
  await chooser.setFiles(file);
}

/** Gives the device own cards, marks, a quiz result, a study plan, a route and a track. */
export async function restoreBackup(page) {
  await page.goto('/study/backup');
  await chooseFile(page, 'Restore…', BACKUP);
  await press(page, 'Restore');
  await expect(page.getByText('Backup restored')).toBeVisible();
}
