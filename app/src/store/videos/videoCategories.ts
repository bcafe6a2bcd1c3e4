import { categoryNameSchema } from '@checkride/core/ownCards';
import {
  findByName,
  UNCATEGORIZED,
  videoDetailsSchema,
  type VideoCategory,
} from '@checkride/core/videos';
import { firstValueFrom, map, type Observable } from 'rxjs';
import type { ZodString } from 'zod';

import type { Store } from '../Store.ts';
import { toRecords } from '../toRecords.ts';
import { written } from '../written.ts';
import { inTurn } from './videoFiles.ts';

/** The pilot's categories by name, then Uncategorized. */
export function watchCategories(store: Store): Observable<VideoCategory[]> {
  return store.videoCategories
    .find()
    .$.pipe(
      map((found) => [
        ...toRecords(found).sort((a, b) => a.name.localeCompare(b.name)),
        UNCATEGORIZED,
      ]),
    );
}

/** The rules for a category's name. One that is being renamed may keep its own. */
export function nameSchemaAmong(categories: VideoCategory[], ownId?: string): ZodString {
  return categoryNameSchema(categories.filter(({ id }) => id !== ownId).map(({ name }) => name));
}

/** Gives the id of the category with this name, however it was typed. */
export async function findOrCreateCategory(store: Store, typedName: string): Promise<string> {
  const name = videoDetailsSchema.shape.category.parse(typedName);
  const existing = findByName(await firstValueFrom(watchCategories(store)), name);
  if (existing) return existing.id;
  const [id, now] = [store.newId(), store.now()];
  await store.videoCategories.insert({ id, name, createdAt: now, updatedAt: now });
  return id;
}

export async function renameCategory(store: Store, id: string, typedName: string): Promise<void> {
  const name = nameSchemaAmong(await firstValueFrom(watchCategories(store)), id).parse(typedName);
  const category = await store.videoCategories.findOne(id).exec(true);
  await category.patch({ name, updatedAt: store.now() });
}

/** The category goes last, so that an interruption leaves no video in one that does not exist. */
export function deleteCategory(store: Store, id: string): Promise<void> {
  return inTurn(store, async () => {
    const videos = toRecords(await store.videos.find({ selector: { categoryId: id } }).exec());
    const moved = { categoryId: UNCATEGORIZED.id, updatedAt: store.now() };
    await written(store.videos.bulkUpsert(videos.map((video) => ({ ...video, ...moved }))));
    await written(store.videoCategories.bulkRemove([id]));
  });
}
