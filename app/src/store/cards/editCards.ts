import { cardTextSchema, type CardText } from '@checkride/core/ownCards';

import type { Store } from '../Store.ts';
import type { Undo } from '../Undo.ts';
import { written } from '../written.ts';

/** Call this after adding or removing cards. It counts afresh, so it also mends a missed call. */
export async function recountCards(store: Store, categoryId: string): Promise<void> {
  const cardCount = await store.cards.count({ selector: { categoryId } }).exec();
  const category = await store.categories.findOne(categoryId).exec();
  if (category?.cardCount !== cardCount) await category?.incrementalPatch({ cardCount });
}

async function requireCategory(store: Store, id: string): Promise<void> {
  if (!(await store.categories.findOne(id).exec())) throw new Error('The category was deleted');
}

/** Cards are listed by `createdAt`, so each must come later than the one before. */
export async function nextCardTime(store: Store, categoryId: string): Promise<number> {
  const last = await store.cards
    .findOne({ selector: { categoryId }, sort: [{ createdAt: 'desc' }] })
    .exec();
  return Math.max(store.now(), (last?.createdAt ?? 0) + 1);
}

/** Adds all of the cards to the end of a category, or none of them. */
export async function addCards(
  store: Store,
  categoryId: string,
  texts: readonly CardText[],
): Promise<void> {
  await requireCategory(store, categoryId);
  const first = await nextCardTime(store, categoryId);
  const now = store.now();
  const cards = texts.map((text, index) => ({
    ...cardTextSchema.parse(text),
    id: store.newId(),
    categoryId,
    createdAt: first + index,
    updatedAt: now,
  }));
  await written(store.cards.bulkInsert(cards));
  await recountCards(store, categoryId);
}

export async function updateCard(store: Store, id: string, text: CardText): Promise<void> {
  const card = await store.cards.findOne(id).exec(true);
  await card.patch({ ...cardTextSchema.parse(text), updatedAt: store.now() });
}

/** The undo puts the card back in its place, with its status. */
export async function deleteCard(store: Store, id: string): Promise<Undo> {
  const card = (await store.cards.findOne(id).exec(true)).toJSON();
  const progress = (await store.progress.findOne(id).exec())?.toJSON();
  await written(store.progress.bulkRemove([id]));
  await written(store.cards.bulkRemove([id]));
  await recountCards(store, card.categoryId);

  return async () => {
    await requireCategory(store, card.categoryId);
    await store.cards.upsert(card);
    if (progress) await store.progress.upsert(progress);
    await recountCards(store, card.categoryId);
  };
}
