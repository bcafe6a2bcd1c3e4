import type { Mark, Shelf, Statuses } from '@checkride/core/study';
import { combineLatest, map, type Observable } from 'rxjs';

import type { Store } from '../Store.ts';

type Group = { shelf: Shelf } | { categoryId: string };

/** Which cards to follow. */
export type CardScope = Group | { ids: string[] };

export function watchStatuses(store: Store, scope: CardScope): Observable<Statuses> {
  const selector = 'ids' in scope ? { id: { $in: scope.ids } } : scope;
  return store.progress
    .find({ selector })
    .$.pipe(map((records) => new Map(records.map(({ id, status }) => [id, status]))));
}

/** Counts marks without reading them, for groups of any size. */
export function watchMarkCounts(store: Store, group: Group): Observable<Record<Mark, number>> {
  const count = (status: Mark) => store.progress.count({ selector: { ...group, status } }).$;
  return combineLatest({ known: count('known'), review: count('review') });
}
