import {
  MAX_PACKAGE_BYTES,
  MAX_TEXT_BYTES,
  NOT_UTF8,
  readAnkiNotes,
  refuseLargerThan,
  unpackAnki,
  type CardSheet,
} from '@checkride/core/cards';
import { InputError, stage, type Pace } from '@checkride/core/work';

import type { Documents, PickedFile } from '#ports/Documents.ts';

import { readPieces } from './readPieces.ts';

/** Text, which can be read again with another separator, or the notes of an Anki package. */
export type CardSource = string | CardSheet;

export async function readCardFile(
  file: PickedFile,
  openSqlite: Documents['openSqlite'],
  pace: Pace,
): Promise<CardSource> {
  if (!/\.(apkg|colpkg|zip)$/i.test(file.name)) return readText(file, pace);

  refuseLargerThan(MAX_PACKAGE_BYTES, file.sizeBytes);
  const collection = await openSqlite(await unpackAnki(readPieces(file, stage(pace, 0, 0.5))));
  return readAnkiNotes(collection, stage(pace, 0.5, 1)).finally(collection.close);
}

async function readText(file: PickedFile, pace: Pace): Promise<string> {
  refuseLargerThan(MAX_TEXT_BYTES, file.sizeBytes);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const decode = (piece?: Uint8Array): string => {
    try {
      return decoder.decode(piece, { stream: piece !== undefined });
    } catch (cause) {
      throw new InputError(NOT_UTF8, { cause });
    }
  };
  let text = '';
  for await (const piece of readPieces(file, pace)) text += decode(piece);
  return text + decode();
}
