import type { Card, Statuses } from '@checkride/core/study';
import { combineLatest, map, type Observable } from 'rxjs';

import { watchStatuses } from '../progress/watchProgress.ts';
import type { Store } from '../Store.ts';
import { watchCategoryCards } from './readOwnCards.ts';

export interface CategoryContents {
  /** Undefined when there is no such category. */
  name: string | undefined;
  cards: Card[];
  statuses: Statuses;
}

export function watchCategory(store: Store, categoryId: string): Observable<CategoryContents> {
  return combineLatest({
    name: store.categories.findOne(categoryId).$.pipe(map((category) => category?.name)),
    cards: watchCategoryCards(store, categoryId),
    statuses: watchStatuses(store, { categoryId }),
  });
}
