import type { Card, Mark } from '@checkride/core/study';

import { recordReviews, removeReviews } from '../reviews/recordReviews.ts';
import type { Store } from '../Store.ts';
import type { Undo } from '../Undo.ts';
import { written } from '../written.ts';

async function setStatus(store: Store, { id, categoryId, shelf }: Card, status: Mark) {
  await store.progress.upsert({
    id,
    categoryId,
    shelf,
    status,
    lastSeenAt: store.now(),
  });
}

/** Marks a card, and logs that as a recall for the study plan. The undo takes both back. */
export async function markCard(store: Store, card: Card, mark: Mark): Promise<Undo> {
  const before = (await store.progress.findOne(card.id).exec())?.toJSON();
  await setStatus(store, card, mark);
  const reviewIds = await recordReviews(store, [
    { itemId: card.id, kind: 'recall', correct: mark === 'known' },
  ]);

  return async () => {
    if (before) await store.progress.upsert(before);
    else await written(store.progress.bulkRemove([card.id]));
    await removeReviews(store, reviewIds);
  };
}

/** A miss marks the card Review. A hit leaves it alone, since picking from four is not recall. */
export async function recordQuizAnswer(store: Store, card: Card, correct: boolean): Promise<void> {
  if (!correct) await setStatus(store, card, 'review');
  await recordReviews(store, [{ itemId: card.id, kind: 'choice', correct }]);
}
