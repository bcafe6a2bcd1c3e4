import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { updateCard } from '../cards/editCards.ts';
import { renameCategory } from '../cards/editCategories.ts';
import { loadOwnCards } from '../cards/readOwnCards.ts';
import { markCard } from '../progress/markCard.ts';
import { studyGoalSetting } from '../reviews/studyGoalSetting.ts';
import { readSetting, writeSetting } from '../settings/setting.ts';
import { themeSetting } from '../settings/themeSetting.ts';
import { openTestStore } from '../testing/openTestStore.ts';
import { tripSetting } from '../trip/tripSetting.ts';
import { backUp, dump, importText, restore, stopAt } from './testing/transfer.ts';

const sample = readFileSync(new URL('../fixtures/backup-1.jsonl', import.meta.url), 'utf8');
const LATER = Date.UTC(2028, 0, 1);

test('keeps newer work, and brings older records up to date', async () => {
  const newer = await openTestStore({ now: () => LATER });
  await restore(newer, sample);
  const [card] = await loadOwnCards(newer);
  await updateCard(newer, card.id, { question: 'Reworded?', answer: 'Yes' });
  await markCard(newer, card, 'review');
  await renameCategory(newer, card.categoryId, 'Renamed');
  await writeSetting(newer, themeSetting, 'light');
  const edited = await dump(newer);

  await restore(newer, sample);
  expect(await dump(newer)).toEqual(edited);

  const text = await backUp(newer);
  await newer.close();
  const older = await openTestStore();
  await restore(older, sample);
  await restore(older, text);
  expect(await dump(older)).toEqual(edited);
});

test('a deck made on both devices becomes one, with its history', async () => {
  const store = await openTestStore();
  await importText(store, 'Tower frequency?\t118.6\nOnly here?\tYes', 'home field');
  const [twin] = await loadOwnCards(store);

  await restore(store, sample);
  await restore(store, sample);

  const { categories, progress, reviews } = await dump(store);
  expect(categories).toMatchObject([{ id: twin.categoryId, name: 'home field', cardCount: 4 }]);
  expect(progress).toContainEqual(
    expect.objectContaining({ id: twin.id, categoryId: twin.categoryId, status: 'known' }),
  );
  expect(reviews.filter(({ itemId }) => itemId === twin.id)).toHaveLength(1);
});

test('a newer trip stays, and gains the airplane that it lacked', async () => {
  const store = await openTestStore({ now: () => LATER });
  const { fallback } = tripSetting;
  await writeSetting(store, tripSetting, {
    ...fallback,
    load: { ...fallback.load, pilotLb: '201' },
  });

  await restore(store, sample);

  expect(await readSetting(store, tripSetting)).toMatchObject({
    load: { pilotLb: '201' },
    airplane: { emptyWeightLb: '851' },
  });
});

test('a newer certificate stays, and gains the checkride date', async () => {
  const store = await openTestStore({ now: () => LATER });
  await writeSetting(store, studyGoalSetting, {
    ...studyGoalSetting.fallback,
    certificate: 'private',
  });

  await restore(store, sample);

  expect(await readSetting(store, studyGoalSetting)).toEqual({
    certificate: 'private',
    examDate: '2027-02-01',
    minutesPerDay: 20,
  });
});

test('wherever a restore is stopped, running it again gives the whole', async () => {
  const source = await openTestStore();
  await restore(source, sample);
  await importText(
    source,
    Array.from({ length: 1500 }, (_, index) => `Question ${index}\tAnswer`).join('\n'),
    'Large',
  );
  const [whole, text] = [await dump(source), await backUp(source)];
  await source.close();

  for (const steps of [1, 2, 3, 4]) {
    const store = await openTestStore();
    await expect(restore(store, text, stopAt(steps))).rejects.toThrow('Canceled');
    await restore(store, text);
    expect(await dump(store)).toEqual(whole);
    await store.close();
  }
});

test('leaves out what belongs to the device', async () => {
  const store = await openTestStore();
  await writeSetting(store, { key: 'draft', fallback: '', backedUp: false }, 'unsent words');
  expect(await backUp(store)).not.toContain('unsent words');
});

test('a file that a mail program or editor saved again still restores', async () => {
  const store = await openTestStore();
  await restore(store, `\uFEFF${sample.replaceAll('\n', '\r\n')}\r\n`);
  expect(await loadOwnCards(store)).toHaveLength(3);
});

test.each([
  ['an empty file', '', 'not a Checkride Study backup'],
  ['a foreign file', '{"version":1}\n', 'not a Checkride Study backup'],
  ['a newer version', sample.replace('"version":1', '"version":2'), 'newer version'],
  ['a changed figure', sample.replace('118.6', '118.7'), 'contents have changed'],
  ['a missing end', sample.slice(0, sample.lastIndexOf('{"checksum"')), 'end is missing'],
  ['a broken line', sample.replace('"question"', '"quest"'), 'line 3 cannot be read'],
])('%s changes nothing, and says why', async (_name, text, message) => {
  const store = await openTestStore();
  await expect(restore(store, text)).rejects.toThrow(message);
  expect(Object.values(await dump(store)).flat()).toEqual([]);
});

test('any one changed character is noticed', async () => {
  const store = await openTestStore();
  await fc.assert(
    fc.asyncProperty(fc.nat(sample.length - 2), async (at) => {
      const changed = sample.slice(0, at) + (sample[at] === '7' ? '8' : '7') + sample.slice(at + 1);
      await expect(restore(store, changed)).rejects.toThrow(/backup/);
    }),
  );
});
