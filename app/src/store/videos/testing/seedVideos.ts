import { UNCATEGORIZED } from '@checkride/core/videos';

import { findOrCreateCategory } from '../videoCategories.ts';
import { addSpaceUsed, CLIPS, THUMBNAILS } from '../videoFiles.ts';

/** Stores videos of 8 MB and 75 s, oldest first, with their files in `createMemoryFiles`. */
export async function seedVideos(store, files, videos) {
  for (const [index, { title, category = UNCATEGORIZED.name, ...rest }] of videos.entries()) {
    const video = {
      id: title,
      state: 'saved',
      title,
      categoryId: await findOrCreateCategory(store, category),
      path: `${CLIPS}/${title}.mp4`,
      thumbnailPath: `${THUMBNAILS}/${title}.jpg`,
      durationSec: 75,
      sizeBytes: 8e6,
      createdAt: index,
      updatedAt: index,
      ...rest,
    };
    await store.videos.insert(video);
    await addSpaceUsed(store, video.sizeBytes);
    await files.keep('', video.path);
    await files.keep('', video.thumbnailPath);
  }
}
