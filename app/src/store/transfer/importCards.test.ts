import { zipSync } from 'fflate';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { zstdCompressSync } from 'node:zlib';
import { expect, test, vi } from 'vitest';

import { createNodeStorage } from '../../../../dev/standins/createNodeStorage.ts';
import { loadCategories } from '../cards/readCategories.ts';
import { loadCategoryCards } from '../cards/readOwnCards.ts';
import { openTestStore } from '../testing/openTestStore.ts';
import { temporaryFile } from '../testing/temporaryFile.ts';
import { exportCategory } from './exportCategory.ts';
import { readCardFile } from './readCardFile.ts';
import { makeApkg } from './testing/makeApkg.ts';
import { importText, joined, pickedFile, stopAt, unpaced } from './testing/transfer.ts';

const SHARED = '../shared/data/cards';
const notes = Array.from({ length: 1200 }, (_, index) => [`Question ${index}`, `=${index}`]);
const text = notes.map((note) => note.join('\t')).join('\n');

async function openSqlite(bytes) {
  const file = await temporaryFile();
  writeFileSync(file, bytes);
  return createNodeStorage(file).open();
}
const read = (content, name) => readCardFile(pickedFile(content, name), openSqlite, unpaced);

test('an import that was stopped is finished by the next, with no card twice', async () => {
  const store = await openTestStore();
  await expect(importText(store, text, 'Club', stopAt(1))).rejects.toThrow('Canceled');
  expect(await loadCategories(store)).toMatchObject([{ name: 'Club', cardCount: 500 }]);

  expect((await importText(store, text, 'club')).duplicates).toBe(500);

  const [category, ...others] = await loadCategories(store);
  expect([category.cardCount, others]).toEqual([1200, []]);
  expect(
    (await loadCategoryCards(store, category.id)).map(({ question, answer }) => [question, answer]),
  ).toEqual(notes);
});

test('an exported category comes back the same, in order', async () => {
  const store = await openTestStore();
  await importText(store, text, 'Club');
  const [{ id }] = await loadCategories(store);

  const { cards } = await importText(store, await joined(exportCategory(store, id)), 'Copy');

  expect(cards.map(({ question, answer }) => [question, answer])).toEqual(notes);
});

test('reads every note of a current Anki package, with its deck', async () => {
  const { cards, unused } = await read(
    makeApkg([...notes, ['<b>Fog</b>?', '&lt;3 SM', 'extra']]),
    'deck.apkg',
  );
  expect(cards).toHaveLength(1201);
  expect(cards.at(-1)).toEqual({
    line: 1201,
    question: 'Fog?',
    answer: '<3 SM',
    category: 'Oral / Weather',
  });
  expect(unused).toHaveLength(1);
});

test.skipIf(!existsSync(SHARED))('reads Anki’s own older test packages', async () => {
  const readShared = (name) => read(readFileSync(`${SHARED}/${name}`), name);
  expect(await readShared('anki-update1.apkg')).toMatchObject({
    cards: [{ question: 'hello', answer: 'world' }],
    problems: [],
  });
  expect(await readShared('anki-media.apkg')).toMatchObject({
    cards: [],
    problems: [{ line: 1, reason: expect.stringContaining('sound') }],
  });
});

test('a character that lies across two pieces of a file survives', async () => {
  const long = `a${'é'.repeat(40_000)}`;
  expect(await read(long, 'cards.csv')).toBe(long);
});

test.each([
  ['Windows text', () => Buffer.from('Météo?,240 °F', 'latin1'), 'cards.csv', 'CSV UTF-8'],
  ['UTF-16', () => Buffer.from('\uFEFFa,b', 'utf16le'), 'cards.txt', 'CSV UTF-8'],
  ['a cut-off package', () => makeApkg(notes).slice(0, 3000), 'deck.apkg', 'damaged'],
  ['another archive', () => zipSync({ 'a.txt': new Uint8Array(1) }), 'deck.apkg', 'no Anki notes'],
  [
    'a package that unpacks too far',
    () => zipSync({ 'collection.anki21b': zstdCompressSync(Buffer.alloc(251e6)) }),
    'deck.apkg',
    '250 MB',
  ],
])('refuses %s and says why', async (_name, make, name, message) => {
  await expect(read(make(), name)).rejects.toThrow(message);
});

test('refuses an oversized file without reading it', async () => {
  const file = { name: 'huge.csv', sizeBytes: 51e6, read: vi.fn() };
  await expect(readCardFile(file, openSqlite, unpaced)).rejects.toThrow('50 MB');
  expect(file.read).not.toHaveBeenCalled();
});
