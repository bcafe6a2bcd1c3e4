import { readFile } from 'node:fs/promises';

import { makeApkg } from '../../app/src/store/transfer/testing/makeApkg.ts';
import { expect, goOffline, test } from '../testing/test.ts';

async function choose(page, button, name, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).click();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(buffer) });
}

async function download(page, button) {
  const started = page.waitForEvent('download');
  await page.getByRole('button', { name: button }).click();
  return readFile(await (await started).path());
}

test('pasted cards are imported offline, and their export adds nothing when read back', async ({
  page,
}) => {
  await page.goto('/study/import');
  await goOffline(page);
  await page.getByLabel('Or paste cards').fill('Weight?\t1,320 lb\nGlide?\t\nLoad?\t-2.0 g');
  await page.getByRole('button', { name: 'Preview' }).click();
  await expect(page.getByText('1 row cannot be used.')).toBeVisible();
  await page.getByRole('button', { name: 'Category' }).click();
  await page.getByRole('button', { name: 'New category' }).click();
  await page.getByLabel('Category name').fill('Club');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Category Club' })).toBeVisible();
  await page.getByRole('button', { name: 'Import 2 cards' }).click();
  await expect(page.getByText('2 cards imported')).toBeVisible();

  await page.goto('/study/my-cards');
  await page.getByRole('button', { name: 'Options for Club' }).click();
  const csv = await download(page, 'Export as CSV');
  await page.getByRole('button', { name: 'Import' }).click();
  await choose(page, 'Choose a file', 'Club.csv', csv);
  await expect(page.getByText('2 cards will be skipped as already there.')).toBeVisible();
});

test('an Anki package is imported, and a backup carries it to another device', async ({
  page,
  browser,
}) => {
  await page.goto('/study/import');
  await choose(page, 'Choose a file', 'old.csv', Buffer.from('Météo?,Fog', 'latin1'));
  await expect(page.getByRole('alert')).toContainText('CSV UTF-8');
  await choose(page, 'Choose a file', 'deck.apkg', makeApkg([['Fog?', '&lt;3 SM']]));
  await page.getByRole('button', { name: 'Import 1 card' }).click();
  await expect(page.getByText('1 card imported')).toBeVisible();
  await page.goto('/study/backup');
  const backup = await download(page, 'Back up');
  await expect(page.getByText('Backup made')).toBeVisible();

  const other = await browser.newPage();
  await other.goto('/study/backup');
  await choose(other, 'Restore…', 'cut.jsonl', backup.subarray(0, -100));
  await expect(other.getByRole('alert')).toContainText('Nothing was changed.');
  await choose(other, 'Restore…', 'backup.jsonl', backup);
  await other.getByRole('button', { name: 'Restore', exact: true }).click();
  await expect(other.getByText('Backup restored')).toBeVisible();
  await other.goto('/study/my-cards');
  await other.getByText('Oral / Weather').click();
  await expect(other.getByText('<3 SM')).toBeVisible();
  await other.close();
});
