import { createQueue } from '@checkride/core/work';

import type { Ports } from '#ports/Ports.ts';

import { perStore } from '../perStore.ts';
import { editSetting, type Setting } from '../settings/setting.ts';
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

export function addSpaceUsed(store: Store, bytes: number): Promise<void> {
  return editSetting(store, spaceUsedSetting, (before) => Math.max(0, before + bytes));
}

const queueOf = perStore(createQueue);

/** Changes to videos and their files take turns, so that none sees another half done. */
export function inTurn<T>(store: Store, change: () => Promise<T>): Promise<T> {
  return queueOf(store)(change);
}
