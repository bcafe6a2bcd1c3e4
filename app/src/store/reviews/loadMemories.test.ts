import { replay } from '@checkride/core/plan';
import { DAY } from '@checkride/core/time';
import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { openTestStore } from '../testing/openTestStore.ts';
import { toRecords } from '../toRecords.ts';
import { readDigest, writeDigest } from './digest.ts';
import { loadMemories } from './loadMemories.ts';
import { recordReviews, removeReviews } from './recordReviews.ts';

// RxDB stamps writes with the real clock, so the store's runs just ahead of it.
const now = () => Date.now() + 1000;
const recall = (itemId, correct = true) => ({ itemId, kind: 'recall', correct });
const manyCards = (count) => Array.from({ length: count }, (_, index) => recall(`card-${index}`));
/** Another handle on the same data, which has only what was saved, as after a restart. */
const restarted = (store) => ({ ...store });

async function replayEverything(store) {
  const log = toRecords(await store.reviews.find().exec());
  const histories = [...Map.groupBy(log, ({ itemId }) => itemId)];
  return new Map(histories.map(([id, reviews]) => [id, replay(reviews, store.now()).memory]));
}

async function countReviewsRead(store, work) {
  const spies = ['query', 'getChangedDocumentsSince'].map((name) =>
    vi.spyOn(store.reviews.storageInstance, name),
  );
  await work();
  const reads = spies.flatMap((spy) => spy.mock.settledResults);
  spies.forEach((spy) => spy.mockRestore());
  return reads.reduce((sum, { value }) => sum + value.documents.length, 0);
}

test('memories match the log through answers, undos, restores, purges and restarts', async () => {
  const step = fc.record({
    action: fc.constantFrom('answer', 'session', 'undo', 'restore', 'purge', 'restart', 'check'),
    card: fc.nat(3),
    correct: fc.boolean(),
    number: fc.nat(200),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 40 }), async (steps) => {
      let store = await openTestStore({ now });
      const ids = [];
      const check = async () =>
        expect(await loadMemories(store)).toEqual(await replayEverything(store));
      try {
        for (const { action, card, correct, number } of steps) {
          const answer = recall(`card-${card}`, correct);
          await {
            answer: async () => ids.push(...(await recordReviews(store, [answer]))),
            session: () => recordReviews(store, manyCards(60)),
            undo: () => removeReviews(store, ids.splice(number % ids.length, 1)),
            restore: () =>
              store.reviews.insert({ ...answer, id: store.newId(), at: now() - number * DAY }),
            purge: store.purge,
            restart: () => (store = restarted(store)),
            check,
          }[action]();
        }
        await check();
      } finally {
        await store.close();
      }
    }),
    { numRuns: 25 },
  );
});

test('after a restart, only the items that changed are read', async () => {
  const store = await openTestStore({ now });
  await recordReviews(store, [...manyCards(600), ...manyCards(600)]);
  await loadMemories(store);
  await removeReviews(store, await recordReviews(store, [recall('card-1')]));
  await recordReviews(store, [recall('card-2', false)]);

  expect(await countReviewsRead(store, () => loadMemories(restarted(store)))).toBeLessThan(10);
});

test('an answer that lands during a load does not cause a rebuild', async () => {
  const store = await openTestStore({ now });
  await recordReviews(store, manyCards(200));
  await loadMemories(store);
  const { storageInstance } = store.reviews;
  const count = storageInstance.count.bind(storageInstance);
  vi.spyOn(storageInstance, 'count').mockImplementationOnce(async (query) => {
    await recordReviews(store, [recall('late')]);
    return count(query);
  });

  expect(await countReviewsRead(store, () => loadMemories(store))).toBe(0);
  expect((await loadMemories(store)).has('late')).toBe(true);
});

test('answers given after the clock was set back are found, with a single rebuild', async () => {
  const before = await openTestStore({ now });
  await recordReviews(before, manyCards(200));
  await loadMemories(before);
  await writeDigest(before, {
    ...(await readDigest(before)),
    checkpoint: { id: '', lwt: now() + 365 * DAY },
  });

  const store = restarted(before);
  await recordReviews(store, [recall('first')]);
  expect((await loadMemories(store)).has('first')).toBe(true);
  await recordReviews(store, [recall('second')]);
  expect(await countReviewsRead(store, () => loadMemories(store))).toBe(2);
});

test('a review from the future is taken in when its time comes', async () => {
  let ahead = 0;
  const store = await openTestStore({ now: () => now() + ahead });
  const at = now() + DAY;
  await store.reviews.insert({ ...recall('card'), id: 'future', at });
  await recordReviews(store, [recall('card', false)]);

  expect((await loadMemories(store)).get('card').reviewedAt).toBeLessThan(at);
  ahead = 2 * DAY;
  expect((await loadMemories(store)).get('card').reviewedAt).toBe(at);
});
