import { Unzip, UnzipInflate } from 'fflate';
import { Decompress } from 'fzstd';

import { InputError } from '../work/index.ts';
import { MAX_PACKAGE_BYTES, refuseLargerThan } from './limits.ts';

/** Newest first. A new package also holds an old-style collection that only says to update Anki. */
const COLLECTIONS = ['collection.anki21b', 'collection.anki21', 'collection.anki2'];

export const DAMAGED_PACKAGE = 'This Anki package is damaged. Export it from Anki again.';
const NO_COLLECTION =
  'This file holds no Anki notes. In Anki, choose Export and “Anki Deck Package”.';

/** The SQLite database inside an `.apkg`, which arrives in pieces. Media files are passed over. */
export async function unpackAnki(pieces: AsyncIterable<Uint8Array>): Promise<Uint8Array> {
  const found = new Map<string, Uint8Array[]>();
  let unpacked = 0;

  const archive = new Unzip((file) => {
    if (!COLLECTIONS.includes(file.name)) return;
    refuseLargerThan(MAX_PACKAGE_BYTES, file.originalSize ?? 0, 'Unpacked, this package');
    const parts: Uint8Array[] = [];
    const keep = (part: Uint8Array): void => {
      refuseLargerThan(MAX_PACKAGE_BYTES, (unpacked += part.length), 'Unpacked, this package');
      parts.push(part);
    };
    const zstd = file.name.endsWith('b') ? new Decompress(keep) : undefined;
    file.ondata = (error, part, final) => {
      if (error) throw error;
      if (zstd) zstd.push(part, final);
      else keep(part);
      if (final) found.set(file.name, parts);
    };
    file.start();
  });
  archive.register(UnzipInflate);

  const push = (piece: Uint8Array, final: boolean): void => {
    try {
      archive.push(piece, final);
    } catch (error) {
      throw error instanceof InputError ? error : new InputError(DAMAGED_PACKAGE, { cause: error });
    }
  };
  for await (const piece of pieces) push(piece, false);
  push(new Uint8Array(), true);

  const parts = COLLECTIONS.map((name) => found.get(name)).find(Boolean);
  if (!parts) throw new InputError(NO_COLLECTION);
  // Bytes 18 and 19 mark a write-ahead log, with which SQLite cannot open a database in memory.
  return join(parts).fill(1, 18, 20);
}

function join(parts: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(parts.reduce((size, { length }) => size + length, 0));
  let offset = 0;
  for (const part of parts) {
    whole.set(part, offset);
    offset += part.length;
  }
  return whole;
}
