// What users stored with a release must open whole in every later one. Never rewrite a fixture:
// give a changed schema a migration, and add the new release's samples beside the old.
import { copyFileSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { openTestStore } from './testing/openTestStore.ts';
import { temporaryFile } from './testing/temporaryFile.ts';
import { dump, restore } from './transfer/testing/transfer.ts';

const fixture = (name) => new URL(`fixtures/${name}`, import.meta.url);
const records = JSON.parse(readFileSync(fixture('records-1.json'), 'utf8'));

test('the first release’s device store opens whole', async () => {
  const path = await temporaryFile();
  copyFileSync(fixture('store-1.db'), path);

  expect(await dump(await openTestStore({ path }))).toMatchObject(records);
});

test('the first release’s backup restores whole', async () => {
  const store = await openTestStore();
  await restore(store, readFileSync(fixture('backup-1.jsonl'), 'utf8'));

  expect(await dump(store)).toMatchObject({
    ...records,
    settings: records.settings.filter(({ backedUp }) => backedUp),
    videoCategories: [],
    videos: [],
    weather: [],
  });
});
