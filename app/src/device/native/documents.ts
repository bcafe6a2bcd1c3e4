import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { deserializeDatabaseAsync } from 'expo-sqlite';

import type { Documents } from '#ports/Documents.ts';

import { safeFileName } from '../safeFileName.ts';
import { toSqlDatabase } from '../toSqlDatabase.ts';

/** The pages' own 0.4 inch, in points: iOS takes no margin from their CSS. */
const MARGINS = { top: 29, right: 29, bottom: 29, left: 29 };

function readPart(file: File, start: number, length: number): Promise<Uint8Array> {
  const handle = file.open();
  handle.offset = start;
  return handle.readBytes(length).finally(() => handle.close());
}

export const documents: Documents = {
  async pick() {
    // Phones know no type for .apkg or .jsonl, so every file is offered.
    const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      sizeBytes: file.size,
      read: (start, length) => readPart(file, start, length),
    };
  },

  async save({ name, mimeType }, pieces) {
    const file = new File(Paths.cache, safeFileName(name));
    file.create({ overwrite: true });
    for await (const piece of pieces) await file.write(piece, { append: true });
    await shareAsync(file.uri, { mimeType });
  },

  async print(html) {
    try {
      await printAsync({ html, margins: MARGINS });
    } catch (error) {
      // iOS reports a cancelled print dialog as an error.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },

  openSqlite: async (bytes) => toSqlDatabase(await deserializeDatabaseAsync(bytes)),
};
