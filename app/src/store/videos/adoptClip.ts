import { defaultTitle, UNCATEGORIZED } from '@checkride/core/videos';

import type { Files } from '#ports/Files.ts';

import type { Store } from '../Store.ts';
import { addSpaceUsed } from './videoFiles.ts';
import type { VideoRecord } from './videoSchema.ts';

/** A file this small holds a header and no picture. */
const EMPTY_CLIP_BYTES = 2000;

/** Gives a clip's file a record, as yet unnamed. An empty file is removed instead. */
export async function adoptClip(
  store: Store,
  files: Files,
  path: string,
): Promise<VideoRecord | null> {
  const { sizeBytes, modifiedAt } = await files.stat(path);
  if (sizeBytes < EMPTY_CLIP_BYTES) {
    await files.remove(path);
    return null;
  }
  const video: VideoRecord = {
    id: store.newId(),
    state: 'unnamed',
    title: defaultTitle(modifiedAt),
    categoryId: UNCATEGORIZED.id,
    path,
    thumbnailPath: null,
    durationSec: null,
    sizeBytes,
    createdAt: modifiedAt,
    updatedAt: store.now(),
  };
  await store.videos.insert(video);
  await addSpaceUsed(store, sizeBytes);
  return video;
}
