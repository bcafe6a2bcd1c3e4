import {
  decodeBackup,
  MAX_BACKUP_BYTES,
  MAX_LINE_BYTES,
  NOT_A_BACKUP,
  type Kind,
} from '@checkride/core/backup';
import { InputError, type Pace } from '@checkride/core/work';

import type { PickedFile } from '#ports/Documents.ts';

import type { Store } from '../Store.ts';
import { readPieces } from './readPieces.ts';
import { startMerge } from './startMerge.ts';

/** A backup that has been read through and found whole. */
export interface CheckedBackup {
  file: PickedFile;
  createdAt: number;
  counts: Partial<Record<Kind, number>>;
}

async function* readLines(file: PickedFile, pace: Pace): AsyncGenerator<string> {
  const decoder = new TextDecoder();
  let unfinished = '';
  for await (const piece of readPieces(file, pace)) {
    const [first = '', ...others] = decoder.decode(piece, { stream: true }).split('\n');
    const lines = [unfinished + first, ...others];
    unfinished = lines.pop() ?? '';
    if (unfinished.length > MAX_LINE_BYTES) throw new InputError(NOT_A_BACKUP);
    yield* lines;
  }
  yield unfinished;
}

/** Checks every record and counts them. It changes nothing. */
export async function checkBackup(
  store: Store,
  file: PickedFile,
  pace: Pace,
): Promise<CheckedBackup> {
  if (file.sizeBytes > MAX_BACKUP_BYTES)
    throw new InputError(
      `This file is larger than the limit of ${MAX_BACKUP_BYTES / 1e9} GB for a backup.`,
    );
  const counts: CheckedBackup['counts'] = {};
  const createdAt = await decodeBackup(readLines(file, pace), store.hash, ({ kind, records }) => {
    counts[kind] = (counts[kind] ?? 0) + records.length;
  });
  return { file, createdAt, counts };
}

/** Merges a backup into the store. Stopped midway, it can be run again to the same end. */
export async function restoreBackup(
  store: Store,
  { file }: CheckedBackup,
  pace: Pace,
): Promise<void> {
  const merge = await startMerge(store, pace);
  try {
    await decodeBackup(readLines(file, pace), store.hash, merge.add);
  } finally {
    await merge.finish();
  }
}
