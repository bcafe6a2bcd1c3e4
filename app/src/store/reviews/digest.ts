import type { Replay } from '@checkride/core/plan';
import type { RxStorageDefaultCheckpoint } from 'rxdb/plugins/core';

import { readSetting, writeSetting, type Setting } from '../settings/setting.ts';
import type { Store } from '../Store.ts';

/** What the log added up to at some point. It is only a cache, and may be thrown away. */
export interface Digest {
  /** The last write to the log that was taken in. */
  checkpoint: RxStorageDefaultCheckpoint | undefined;
  items: Map<string, Replay & { reviews: number }>;
}

/** Rows, since field names would more than double the size of ten thousand items. */
type Row = [
  id: string,
  reviews: number,
  staleAt: number | null,
  reviewedAt: number,
  stability: number,
  stabilityFast: number,
  difficulty: number,
  expected: number,
  actual: number,
];

/** Raise this when `Row` or the memory model changes, and every digest is made anew. */
const VERSION = 1;

const digestSetting: Setting<{ version: number; checkpoint?: Digest['checkpoint']; rows: Row[] }> =
  {
    key: 'reviewDigest',
    fallback: { version: VERSION, rows: [] },
    backedUp: false,
  };

export async function readDigest(store: Store): Promise<Digest> {
  const saved = await readSetting(store, digestSetting);
  const { checkpoint, rows } = saved.version === VERSION ? saved : digestSetting.fallback;
  const items: Digest['items'] = new Map();
  for (const [id, reviews, staleAt, reviewedAt, ...numbers] of rows) {
    const [stability, stabilityFast, difficulty, expected, actual] = numbers;
    const state = { stability, stabilityFast, difficulty };
    items.set(id, {
      reviews,
      staleAt,
      memory: { state, reviewedAt, quickMisses: { expected, actual } },
    });
  }
  return { checkpoint, items };
}

export function writeDigest(store: Store, { checkpoint, items }: Digest): Promise<void> {
  const rows = Array.from(items, ([id, { reviews, staleAt, memory }]): Row => {
    const { stability, stabilityFast, difficulty } = memory.state;
    const { expected, actual } = memory.quickMisses;
    const numbers = [stability, stabilityFast, difficulty, expected, actual] as const;
    return [id, reviews, staleAt, memory.reviewedAt, ...numbers];
  });
  return writeSetting(store, digestSetting, { version: VERSION, checkpoint, rows });
}
