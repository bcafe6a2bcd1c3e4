import { compareFiles } from '@checkride/core/videos';

import { readPages } from '../readPages.ts';
import { readSetting, writeSetting } from '../settings/setting.ts';
import type { Store } from '../Store.ts';
import { written } from '../written.ts';
import { adoptClip } from './adoptClip.ts';
import { pictureClip } from './pictureClip.ts';
import { CLIPS, inTurn, spaceUsedSetting, THUMBNAILS, type VideoPorts } from './videoFiles.ts';
import type { VideoRecord } from './videoSchema.ts';

/**
 * Mends what a crash left half done. The files are the truth: a clip without a record gets one,
 * and a record without a clip goes. It is safe to interrupt and to run again.
 */
export async function reconcileVideos(store: Store, ports: VideoPorts): Promise<void> {
  const unpictured = await inTurn(store, () => matchRecordsToFiles(store, ports));
  for (const video of unpictured) await pictureClip(store, ports, video);
}

/** Gives the videos that still need a thumbnail. */
async function matchRecordsToFiles(
  store: Store,
  { camera, files }: VideoPorts,
): Promise<VideoRecord[]> {
  await camera.salvage(CLIPS);
  const videos: VideoRecord[] = [];
  for await (const page of readPages(store.videos)) videos.push(...page);
  const { unlisted, dead, unpictured, strayThumbnails } = compareFiles(videos, {
    clips: await files.list(CLIPS),
    thumbnails: await files.list(THUMBNAILS),
  });

  await written(store.videos.bulkRemove(dead.map(({ id }) => id)));
  for (const path of strayThumbnails) await files.remove(path);
  const spaceUsed = totalBytes(videos) - totalBytes(dead);
  if (spaceUsed !== (await readSetting(store, spaceUsedSetting))) {
    await writeSetting(store, spaceUsedSetting, spaceUsed);
  }

  for (const path of unlisted) {
    const adopted = await adoptClip(store, files, path);
    if (adopted) unpictured.push(adopted);
  }
  return unpictured;
}

const totalBytes = (videos: VideoRecord[]): number =>
  videos.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
