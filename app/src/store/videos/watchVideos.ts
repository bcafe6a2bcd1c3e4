import { distinctUntilChanged, map, switchMap, type Observable } from 'rxjs';

import type { Store } from '../Store.ts';
import { toRecords } from '../toRecords.ts';
import type { VideoRecord } from './videoSchema.ts';

/** Sorted as the indexes are, so that SQLite reads no more rows than it returns. */
function watchNewest(
  store: Store,
  selector: Partial<Pick<VideoRecord, 'state' | 'categoryId'>>,
  limit?: number,
): Observable<VideoRecord[]> {
  return store.videos
    .find({ selector, sort: [{ createdAt: 'desc' }, { id: 'desc' }], ...(limit && { limit }) })
    .$.pipe(map(toRecords));
}

/** The newest saved videos, of one category or of all. Raise the limit to read further. */
export function watchVideos(
  store: Store,
  categoryId: string | null,
  limit$: Observable<number>,
): Observable<VideoRecord[]> {
  const selector = { state: 'saved' as const, ...(categoryId && { categoryId }) };
  return limit$.pipe(
    distinctUntilChanged(),
    switchMap((limit) => watchNewest(store, selector, limit)),
  );
}

export function watchUnnamed(store: Store): Observable<VideoRecord[]> {
  return watchNewest(store, { state: 'unnamed' });
}

export function watchVideo(store: Store, id: string): Observable<VideoRecord | null> {
  return store.videos.findOne(id).$.pipe(map((video) => video?.toJSON() ?? null));
}
