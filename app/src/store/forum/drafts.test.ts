import { expect, test } from 'vitest';

import { openTestStore } from '../testing/openTestStore.ts';
import { createDraftSaver, deleteDraftsOf, newDraft, readDraft } from './drafts.ts';

const place = { memberId: 'amelia', target: '7' };

test('quick keystrokes share writes, and the last is what is kept', async () => {
  const store = await openTestStore();
  const draft = newDraft(store);
  const save = createDraftSaver(store, place);
  const saves = [];
  for (let length = 1; length <= 60; length++) {
    saves.push(save({ ...draft, text: 'x'.repeat(length) }));
    for (let tick = 0; tick < length % 7; tick++) await Promise.resolve();
  }
  await Promise.all(saves);
  expect(new Set(saves).size).toBeLessThan(30);
  expect(await readDraft(store, place)).toEqual({ ...draft, text: 'x'.repeat(60) });
});

test("one member's drafts are not another's, and go with the account", async () => {
  const store = await openTestStore();
  const other = { ...place, memberId: 'amelia2' };
  await createDraftSaver(store, place)({ ...newDraft(store), text: 'Mine' });
  expect((await readDraft(store, other)).text).toBe('');

  await createDraftSaver(store, other)({ ...newDraft(store), text: 'Hers' });
  await deleteDraftsOf(store, 'amelia');
  expect((await readDraft(store, place)).text).toBe('');
  expect((await readDraft(store, other)).text).toBe('Hers');
});
