import type { Card } from '@checkride/core/study';
import type { RxDocument } from 'rxdb/plugins/core';
import { map, type Observable } from 'rxjs';

import type { Store } from '../Store.ts';
import { toRecords } from '../toRecords.ts';
import type { CardRecord } from './cardSchema.ts';

const toCards = (documents: RxDocument<CardRecord>[]): Card[] =>
  toRecords<CardRecord>(documents).map((record) => ({ ...record, shelf: 'own' }));

const inCategory = (store: Store, categoryId: string, skip = 0, limit?: number) =>
  store.cards.find({ selector: { categoryId }, sort: [{ createdAt: 'asc' }], skip, limit });

/** A category's cards in the order that they were written, or `count` of them from `start`. */
export async function loadCategoryCards(
  store: Store,
  categoryId: string,
  start?: number,
  count?: number,
): Promise<Card[]> {
  return toCards(await inCategory(store, categoryId, start, count).exec());
}

export function watchCategoryCards(store: Store, categoryId: string): Observable<Card[]> {
  return inCategory(store, categoryId).$.pipe(map(toCards));
}

/** Reads every card that the student has, so keep it away from anything that must open at once. */
export async function loadOwnCards(store: Store): Promise<Card[]> {
  return toCards(await store.cards.find().exec());
}

export async function findOwnCards(store: Store, ids: string[]): Promise<Card[]> {
  return toCards([...(await store.cards.findByIds(ids).exec()).values()]);
}
