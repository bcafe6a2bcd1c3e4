import type { Store } from '../Store.ts';
import { written } from '../written.ts';
import type { ReviewRecord } from './reviewSchema.ts';

/** Adds answers to the log, and gives the ids with which `removeReviews` takes them back. */
export async function recordReviews(
  store: Store,
  answers: Omit<ReviewRecord, 'id' | 'at'>[],
): Promise<string[]> {
  const reviews = answers.map((answer) => ({ ...answer, id: store.newId(), at: store.now() }));
  await written(store.reviews.bulkInsert(reviews));
  return reviews.map(({ id }) => id);
}

export async function removeReviews(store: Store, ids: string[]): Promise<void> {
  await written(store.reviews.bulkRemove(ids));
}
