import type { Ports } from '#ports/Ports.ts';

import { readSetting, writeSetting, type Setting } from '../settings/setting.ts';
import { createQueue, type Enqueue } from '../sqlite/createQueue.ts';
import type { Store } from '../Store.ts';

export type VideoPorts = Pick<Ports, 'camera' | 'files'>;

// `modules/video-backup-rules` names these folders too, to keep them out of iCloud backups.
export const CLIPS = 'videos';
export const THUMBNAILS = 'video-thumbnails';

/** A running total, so that opening the grid does not read every record. */
export const spaceUsedSetting: Setting<number> = {
  key: 'videoBytes',
  fallback: 0,
  backedUp: false,
};

export async function addSpaceUsed(store: Store, bytes: number): Promise<void> {
  const before = await readSetting(store, spaceUsedSetting);
  await writeSetting(store, spaceUsedSetting, Math.max(0, before + bytes));
}

const queues = new WeakMap<Store, Enqueue>();

/** Changes to videos and their files take turns, so that none sees another half done. */
export function inTurn<T>(store: Store, change: () => Promise<T>): Promise<T> {
  const enqueue = queues.get(store) ?? createQueue();
  queues.set(store, enqueue);
  return enqueue(change);
}
