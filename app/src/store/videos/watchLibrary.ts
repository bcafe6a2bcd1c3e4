import type { VideoCategory } from '@checkride/core/videos';
import { combineLatest, map, switchMap, type Observable } from 'rxjs';

import { watchSetting } from '../settings/setting.ts';
import type { Store } from '../Store.ts';
import { watchCategories } from './videoCategories.ts';
import { spaceUsedSetting } from './videoFiles.ts';
import type { VideoRecord } from './videoSchema.ts';
import { watchUnnamed } from './watchVideos.ts';

export interface Library {
  categories: VideoCategory[];
  unnamed: VideoRecord[];
  spaceUsedBytes: number;
}

export interface CountedCategory extends VideoCategory {
  count: number;
}

/** What the grid shows around its tiles. None of it reads the saved videos. */
export function watchLibrary(store: Store): Observable<Library> {
  return combineLatest({
    categories: watchCategories(store),
    unnamed: watchUnnamed(store),
    spaceUsedBytes: watchSetting(store, spaceUsedSetting),
  });
}

/** How many saved videos one category holds, or all do. */
export function watchCount(store: Store, categoryId: string | null): Observable<number> {
  return store.videos.count({ selector: { state: 'saved', ...(categoryId && { categoryId }) } }).$;
}

export function watchCountedCategories(store: Store): Observable<CountedCategory[]> {
  const counted = (category: VideoCategory): Observable<CountedCategory> =>
    watchCount(store, category.id).pipe(map((count) => ({ ...category, count })));
  return watchCategories(store).pipe(switchMap((all) => combineLatest(all.map(counted))));
}
