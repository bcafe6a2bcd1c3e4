import type { SqlDatabase } from './Storage.ts';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  read: (start: number, length: number) => Promise<Uint8Array>;
}

/** Files that come from outside the app, or leave it, and may be too large to hold at once. */
export interface Documents {
  /** Null if the user chooses none. */
  pick: () => Promise<PickedFile | null>;
  /** Writes a text file piece by piece, then offers it to share or download. */
  save: (
    file: { name: string; mimeType: string },
    pieces: Iterable<string> | AsyncIterable<string>,
  ) => Promise<void>;
  /** Opens the system's print dialog, which can also save a PDF. */
  print: (html: string) => Promise<void>;
  /** Opens a copy of a SQLite file in memory. */
  openSqlite: (bytes: Uint8Array) => Promise<SqlDatabase>;
}
