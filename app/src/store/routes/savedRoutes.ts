import { routeProblem } from '@checkride/core/route';
import { map, type Observable } from 'rxjs';
import type { Store } from '../Store.ts';
import { toRecords } from '../toRecords.ts';
import { written } from '../written.ts';
import type { RouteRecord } from './routeSchema.ts';

/** A route is its airports, so saving or restoring one twice keeps one. */
export function routeId(icaoList: readonly string[]): string {
  return icaoList.join('-');
}

/** Newest first. */
export function watchRoutes(store: Store): Observable<RouteRecord[]> {
  return store.routes.find({ sort: [{ createdAt: 'desc' }] }).$.pipe(map(toRecords));
}

export async function saveRoute(store: Store, icaoList: readonly string[]): Promise<void> {
  const problem = routeProblem(icaoList);
  if (problem) throw new RangeError(problem);
  await store.routes.upsert({
    id: routeId(icaoList),
    icaoList: [...icaoList],
    createdAt: store.now(),
  });
}

export function deleteRoute(store: Store, id: string): Promise<void> {
  return written(store.routes.bulkRemove([id]));
}
