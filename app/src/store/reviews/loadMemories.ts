import { replay, type Memory, type Review } from '@checkride/core/plan';
import { createQueue, type Enqueue } from '@checkride/core/work';
import { batchArray } from 'rxdb/plugins/core';

import { perStore } from '../perStore.ts';
import { readChanges } from '../readPages.ts';
import { countRecords, readRecords } from '../readRecords.ts';
import type { Store } from '../Store.ts';
import { readDigest, writeDigest, type Digest } from './digest.ts';

/** Few enough that taps and other queries get their turn in between. */
const ITEMS_PER_STEP = 20;
/** Fewer changed items than this are quicker to replay again than the digest is to save. */
const SAVE_AFTER_ITEMS = 50;

interface Cache {
  enqueue: Enqueue;
  digest?: Digest;
  unsavedItems: number;
}

const cacheOf = perStore<Cache>(() => ({ enqueue: createQueue(), unsavedItems: 0 }));

/**
 * The memory of every item that has been reviewed. The log is the one truth, but only the items
 * whose reviews have changed are replayed, whether by an answer, an undo or a restored backup.
 */
export function loadMemories(store: Store): Promise<Map<string, Memory>> {
  const cache = cacheOf(store);

  return cache.enqueue(async () => {
    const digest = (cache.digest ??= await readDigest(store));
    cache.unsavedItems += await reconcile(store, digest);
    if (cache.unsavedItems >= SAVE_AFTER_ITEMS) {
      cache.unsavedItems = 0;
      // On a full disk the student can still study: the work is just redone at the next launch.
      await writeDigest(store, digest).catch(console.warn);
    }
    return new Map(Array.from(digest.items, ([id, { memory }]) => [id, memory]));
  });
}

/** Brings the digest in line with the log, and gives the number of items that it replayed. */
async function reconcile(store: Store, digest: Digest): Promise<number> {
  let written = false;
  const watching = store.reviews.storageInstance.changeStream().subscribe(() => (written = true));
  try {
    const replayed = await catchUp(store, digest);
    let digested = 0;
    for (const { reviews } of digest.items.values()) digested += reviews;
    // A write in the meantime explains a difference, and the next load takes it in.
    if (digested === (await countRecords(store.reviews.count())) || written) return replayed;
  } finally {
    watching.unsubscribe();
  }

  // A change went unseen: an undo whose trace was purged, or a write under a clock set back.
  digest.checkpoint = undefined;
  digest.items.clear();
  await catchUp(store, digest);
  return Infinity;
}

async function catchUp(store: Store, digest: Digest): Promise<number> {
  const startedAt = store.now();
  const changed = new Set<string>();
  for (const [id, { staleAt }] of digest.items) {
    if (staleAt !== null && staleAt <= startedAt) changed.add(id);
  }

  let { checkpoint } = digest;
  for await (const page of readChanges(store.reviews, checkpoint)) {
    for (const { itemId } of page.documents) changed.add(itemId);
    checkpoint = page.checkpoint;
  }

  for (const ids of batchArray([...changed], ITEMS_PER_STEP)) await replayItems(store, digest, ids);
  // Writes are ordered by the clock, so a checkpoint in the future would hide those to come.
  digest.checkpoint =
    checkpoint && checkpoint.lwt > startedAt ? { id: '', lwt: startedAt } : checkpoint;
  return changed.size;
}

async function replayItems(store: Store, { items }: Digest, ids: string[]): Promise<void> {
  const histories = new Map(ids.map((id) => [id, [] as Review[]]));
  const query = store.reviews.find({
    selector: { itemId: { $in: ids } },
    sort: [{ itemId: 'asc' }, { at: 'asc' }],
  });
  for (const review of await readRecords(query)) histories.get(review.itemId)?.push(review);

  for (const [id, reviews] of histories) {
    const replayed = replay(reviews, store.now());
    if (replayed) items.set(id, { ...replayed, reviews: reviews.length });
    else items.delete(id);
  }
}
