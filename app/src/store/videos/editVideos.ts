import { videoDetailsSchema, type VideoDetails } from '@checkride/core/videos';

import type { Files } from '#ports/Files.ts';

import type { Store } from '../Store.ts';
import { findOrCreateCategory } from './videoCategories.ts';
import { addSpaceUsed, inTurn } from './videoFiles.ts';
import type { VideoRecord } from './videoSchema.ts';

async function update(store: Store, id: string, change: Partial<VideoRecord>): Promise<void> {
  const video = await store.videos.findOne(id).exec(true);
  await video.patch({ ...change, updatedAt: store.now() });
}

/** Names and files a new recording, which puts it in the grid. */
export function saveVideo(store: Store, id: string, details: VideoDetails): Promise<void> {
  return inTurn(store, async () => {
    const { title, category } = videoDetailsSchema.parse(details);
    const categoryId = await findOrCreateCategory(store, category);
    await update(store, id, { state: 'saved', title, categoryId });
  });
}

export function renameVideo(store: Store, id: string, title: string): Promise<void> {
  return inTurn(store, () =>
    update(store, id, { title: videoDetailsSchema.shape.title.parse(title) }),
  );
}

export function moveVideo(store: Store, id: string, category: string): Promise<void> {
  return inTurn(store, async () =>
    update(store, id, { categoryId: await findOrCreateCategory(store, category) }),
  );
}

/** The clip goes first: were the record to, a crash would bring the video back as a new one. */
export function deleteVideo(store: Store, files: Files, id: string): Promise<void> {
  return inTurn(store, async () => {
    const video = await store.videos.findOne(id).exec();
    if (!video) return;
    await files.remove(video.path);
    if (video.thumbnailPath) await files.remove(video.thumbnailPath);
    await video.remove();
    await addSpaceUsed(store, -video.sizeBytes);
  });
}
