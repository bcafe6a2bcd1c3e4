import { InputError, type Pace } from '../work/index.ts';
import { addAnkiNote } from './addAnkiNote.ts';
import { noteUnused } from './addToSheet.ts';
import type { CardSheet } from './CardSheet.ts';
import { refuseTooManyCards } from './limits.ts';
import { DAMAGED_PACKAGE } from './unpackAnki.ts';

interface Collection {
  all: <Row>(sql: string, params: (string | number)[]) => Promise<Row[]>;
}

const PAGE = 500;
const FIELD_SEPARATOR = '\x1f';

// Ids travel as text, since they are 64-bit. A card in a filtered deck has its home in `odid`.
const NOTES = `
  SELECT CAST(id AS TEXT) AS noteId, CAST(flds AS TEXT) AS fields,
    (SELECT CAST(iif(odid, odid, did) AS TEXT) FROM cards WHERE nid = notes.id LIMIT 1) AS deckId
  FROM notes WHERE id > CAST(? AS INTEGER) ORDER BY id LIMIT ${PAGE}`;
// The index on names needs a collation that only Anki has.
const DECKS = 'SELECT CAST(id AS TEXT) AS id, name FROM decks NOT INDEXED';
const OLD_DECKS =
  "SELECT key AS id, json_extract(value, '$.name') AS name FROM col, json_each(col.decks)";

/** Makes a card of each note's first two fields. */
export async function readAnkiNotes(collection: Collection, pace: Pace): Promise<CardSheet> {
  const select = <Row>(sql: string, ...params: string[]): Promise<Row[]> =>
    collection.all<Row>(sql, params).catch((cause: unknown) => {
      throw new InputError(DAMAGED_PACKAGE, { cause });
    });

  const [{ total } = { total: 0 }] = await select<{ total: number }>(
    'SELECT count(*) AS total FROM notes',
  );
  refuseTooManyCards(total);
  const deckTables = await select("SELECT 1 FROM sqlite_master WHERE name = 'decks'");
  const deckRows = await select<{ id: string; name: string }>(
    deckTables.length > 0 ? DECKS : OLD_DECKS,
  );
  const decks = new Map(
    deckRows.map(({ id, name }) => [id, name === 'Default' ? undefined : name]),
  );

  const sheet: CardSheet = { cards: [], problems: [], unused: [] };
  let after = '-1';
  for (let done = 0; done < total; done += PAGE) {
    await pace(done / total);
    const notes = await select<{ noteId: string; fields: string; deckId: string }>(NOTES, after);
    for (const [index, { noteId, fields, deckId }] of notes.entries()) {
      const [question = '', answer = '', ...others] = fields.split(FIELD_SEPARATOR);
      if (others.some((field) => field.trim())) noteUnused(sheet, 'fields after a note’s second');
      addAnkiNote(sheet, { line: done + index + 1, question, answer, category: decks.get(deckId) });
      after = noteId;
    }
  }
  return sheet;
}
