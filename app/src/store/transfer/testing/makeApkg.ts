import { zipSync } from 'fflate';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { zstdCompressSync } from 'node:zlib';

/** A package as current Anki writes it: a zstd-packed WAL database, beside an unusable old one. */
export function makeApkg(notes) {
  const folder = mkdtempSync(path.join(tmpdir(), 'checkride-'));
  const file = path.join(folder, 'collection');
  const database = new DatabaseSync(file);
  database.exec(`
    PRAGMA journal_mode = WAL;
    CREATE TABLE notes (id INTEGER PRIMARY KEY, flds TEXT);
    CREATE TABLE cards (nid INTEGER PRIMARY KEY, did INTEGER, odid INTEGER);
    CREATE TABLE decks (id INTEGER PRIMARY KEY, name TEXT COLLATE  nocase);
    CREATE UNIQUE INDEX deck_names ON decks (name);
    INSERT INTO decks VALUES (1700000000000, 'Oral' || char(31) || 'Weather');
    BEGIN;`);
  for (const [index, fields] of notes.entries()) {
    database.prepare('INSERT INTO notes VALUES (?, ?)').run(1.7e12 + index, fields.join('\x1f'));
    database.prepare('INSERT INTO cards VALUES (?, 1700000000000, 0)').run(1.7e12 + index);
  }
  database.exec('COMMIT');
  database.close();

  const bytes = readFileSync(file);
  rmSync(folder, { recursive: true });
  // Anki's own collation, which plain SQLite lacks and so would not have let us declare.
  bytes.write('unicase', bytes.indexOf(' nocase'));
  return zipSync({
    'collection.anki21b': [zstdCompressSync(bytes), { level: 0 }],
    'collection.anki2': new Uint8Array(100),
    media: new Uint8Array(100),
  });
}
