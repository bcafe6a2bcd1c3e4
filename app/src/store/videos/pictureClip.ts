import type { Store } from '../Store.ts';
import { inTurn, THUMBNAILS, type VideoPorts } from './videoFiles.ts';
import type { VideoRecord } from './videoSchema.ts';

/**
 * Stores a clip's thumbnail and length. A clip that cannot be decoded or a disk with no room is no
 * reason to lose the recording, so a failure leaves it without them until the next launch.
 */
export async function pictureClip(
  store: Store,
  { camera, files }: VideoPorts,
  { id, path }: VideoRecord,
): Promise<void> {
  try {
    const { uri, release } = await files.open(path);
    const { durationSec, thumbnailUri } = await camera.inspect(uri).finally(release);
    await inTurn(store, async () => {
      const video = await store.videos.findOne(id).exec();
      if (!video) return;
      const thumbnailPath = `${THUMBNAILS}/${store.newId()}.jpg`;
      await files.keep(thumbnailUri, thumbnailPath);
      await video.patch({ durationSec, thumbnailPath });
    });
  } catch (error) {
    console.warn(`No thumbnail for ${path}`, error);
  }
}
