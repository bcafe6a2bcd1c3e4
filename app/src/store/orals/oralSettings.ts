import type { Oral } from '@checkride/core/oral';

import type { Setting } from '../settings/setting.ts';

export const KEPT_ORALS = 10;

export interface OralRecord extends Oral {
  id: string;
  startedAt: number;
  finished: boolean;
}

/** Kept apart from the earlier ones, because every answer rewrites it. */
export const latestOralSetting: Setting<OralRecord | null> = {
  key: 'latestOral',
  fallback: null,
  backedUp: false,
};

/** Newest first. */
export const earlierOralsSetting: Setting<OralRecord[]> = {
  key: 'earlierOrals',
  fallback: [],
  backedUp: false,
};

export const readAloudSetting: Setting<boolean> = {
  key: 'readOralAloud',
  fallback: false,
  backedUp: false,
};
