import { z } from 'zod';

import { InputError } from '../work/index.ts';
import { batchSchema, type Batch } from './backupSchema.ts';

const FORMAT = 'checkride-backup';
const VERSION = 1;

export const MAX_BACKUP_BYTES = 2e9;
export const MAX_LINE_BYTES = 16e6;

export const NOT_A_BACKUP =
  'This is not a Checkride Study backup. To bring in cards from another app, use Import in My Cards.';
const NEWER =
  'This backup was made by a newer version of the app. Update the app, then restore it.';
const damaged = (how: string): InputError =>
  new InputError(`This backup is damaged: ${how}. Try another copy of it.`);

const headerSchema = z.object({
  format: z.literal(FORMAT),
  version: z.int().positive(),
  createdAt: z.number().catch(0),
});
const trailerSchema = z.object({ checksum: z.string() });

/** SHA-256, in hexadecimal. */
type Hash = (text: string) => Promise<string>;

/** A backup's lines. Each batch is checked as it will be when read, so no unreadable file is made. */
export async function* encodeBackup(
  batches: AsyncIterable<Batch>,
  createdAt: number,
  hash: Hash,
): AsyncGenerator<string> {
  const header = JSON.stringify({ format: FORMAT, version: VERSION, createdAt });
  let checksum = await hash(header);
  yield header;
  for await (const batch of batches) {
    const line = JSON.stringify(batchSchema.parse(batch));
    checksum = await hash(checksum + line);
    yield line;
  }
  yield JSON.stringify({ checksum });
}

function parseJson(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return undefined;
  }
}

/**
 * Hands on each batch, and gives the time at which the backup was made. Only the last line shows
 * that the file is whole, so read it through once before acting on any of it.
 */
export async function decodeBackup(
  lines: AsyncIterable<string>,
  hash: Hash,
  onBatch: (batch: Batch) => Promise<void> | void,
): Promise<number> {
  let createdAt: number | undefined;
  let checksum = '';
  let whole = false;
  let number = 0;

  for await (const padded of lines) {
    number++;
    const line = padded.trim();
    if (!line) continue;
    if (whole) throw damaged(`line ${number} comes after its end`);
    const value = parseJson(line);

    if (createdAt === undefined) {
      const header = headerSchema.safeParse(value).data;
      if (!header) throw new InputError(NOT_A_BACKUP);
      if (header.version > VERSION) throw new InputError(NEWER);
      createdAt = header.createdAt;
    } else if (line.startsWith('{"checksum"')) {
      whole = trailerSchema.safeParse(value).data?.checksum === checksum;
      if (!whole) throw damaged('its contents have changed since it was made');
    } else {
      const batch = batchSchema.safeParse(value).data;
      if (!batch) throw damaged(`line ${number} cannot be read`);
      await onBatch(batch);
    }
    checksum = await hash(checksum + line);
  }

  if (createdAt === undefined) throw new InputError(NOT_A_BACKUP);
  if (!whole) throw damaged('its end is missing');
  return createdAt;
}
