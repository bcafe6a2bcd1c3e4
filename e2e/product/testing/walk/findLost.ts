import { readFile } from 'node:fs/promises';

import { expectLoaded, press } from '../test.ts';

async function readBackup(page) {
  await page.goto('/study/backup');
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Back up')]);
  const lines = (await readFile(await download.path(), 'utf8')).trim().split('\n');
  const batches = lines.map((line) => JSON.parse(line));
  const list = (kind, describe) =>
    batches.flatMap((batch) => (batch.kind === kind ? batch.records.map(describe) : [])).join('\n');
  return {
    category: list('categories', ({ name }) => name),
    card: list('cards', ({ question }) => question),
    route: list('routes', ({ icaoList }) => icaoList.join(' – ')),
    track: list('tracks', ({ name }) => name),
    quiz: list('attempts', ({ id }) => id),
  };
}

/** Whether `text` shows at `link`. A list draws only the rows in view, so this scrolls. */
async function isShown(page, link, text) {
  if (!page.url().endsWith(link)) await page.goto(link);
  await expectLoaded(page);
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, -100_000);
  for (let turns = 0; turns < 60; turns++) {
    if (await page.getByText(text).filter({ visible: true }).count()) return true;
    await page.waitForTimeout(200);
    await page.mouse.wheel(0, 300);
  }
  return false;
}

/** The saved items that the app can no longer show or export after a restart. */
export async function findLost(walk) {
  const { page, saved } = walk;
  const backup = await readBackup(page);
  await walk.signIn('/forum');
  const lost = [];
  for (const item of saved.kept.toSorted((a, b) => a.kind.localeCompare(b.kind))) {
    const link = { video: '/videos', photo: '/study/panel/photos', thread: item.link }[item.kind];
    const found = link ? await isShown(page, link, item.key) : backup[item.kind].includes(item.key);
    if (!found) lost.push(item);
  }
  return lost;
}
