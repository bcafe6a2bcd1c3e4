import { expect, test } from 'vitest';

import { openTestStore } from '../testing/openTestStore.ts';
import { deleteDraftsOf, newDraft, readDraft, saveDraft } from './drafts.ts';

const place = { memberId: 'amelia', target: '7' };

test('the last of many quick keystrokes is what is kept', async () => {
  const store = await openTestStore();
  const draft = newDraft(store);
  const saves = [];
  for (let length = 1; length <= 60; length++) {
    saves.push(saveDraft(store, place, { ...draft, text: 'x'.repeat(length) }));
    for (let tick = 0; tick < length % 7; tick++) await Promise.resolve();
  }
  await Promise.all(saves);
  expect(await readDraft(store, place)).toEqual({ ...draft, text: 'x'.repeat(60) });
});

test("one member's drafts are not another's, and go with the account", async () => {
  const store = await openTestStore();
  const other = { ...place, memberId: 'amelia2' };
  await saveDraft(store, place, { ...newDraft(store), text: 'Mine' });
  expect((await readDraft(store, other)).text).toBe('');

  await saveDraft(store, other, { ...newDraft(store), text: 'Hers' });
  await deleteDraftsOf(store, 'amelia');
  expect((await readDraft(store, place)).text).toBe('');
  expect((await readDraft(store, other)).text).toBe('Hers');
});
