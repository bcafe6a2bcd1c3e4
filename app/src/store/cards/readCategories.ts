import type { RxDocument } from 'rxdb/plugins/core';
import { map, type Observable } from 'rxjs';

import type { Store } from '../Store.ts';
import { toRecords } from '../toRecords.ts';
import type { CategoryRecord } from './categorySchema.ts';

const inOrder = (documents: RxDocument<CategoryRecord>[]): CategoryRecord[] =>
  toRecords<CategoryRecord>(documents).sort((a, b) => a.sortOrder - b.sortOrder);

export function watchCategories(store: Store): Observable<CategoryRecord[]> {
  return store.categories.find().$.pipe(map(inOrder));
}

export async function loadCategories(store: Store): Promise<CategoryRecord[]> {
  return inOrder(await store.categories.find().exec());
}
