import { finish, InputError, type Work } from '../work/index.ts';
import { addAnkiNote } from './addAnkiNote.ts';
import { addToSheet, noteUnused, problemAt } from './addToSheet.ts';
import type { CardSheet, FoundCard, Problem } from './CardSheet.ts';
import { layOut, type Table } from './layOut.ts';
import { MAX_TEXT_BYTES, NOT_UTF8, refuseLargerThan, refuseTooManyCards } from './limits.ts';
import { readPreamble, type Preamble } from './readPreamble.ts';
import { readRows, type Row } from './readRows.ts';
import { detectSeparator } from './separators.ts';
import { unguardFormula } from './writeCsv.ts';

const STEP = 200;
/** Unused columns are named up to here, which bounds the work for a row of nothing but separators. */
const MAX_COLUMNS = 50;

/** Reads CSV, TSV, Quizlet's pasted text or Anki's text export, all at once. */
export function readCards(text: string): { cards: Omit<FoundCard, 'line'>[]; problems: Problem[] } {
  try {
    const { cards, problems } = finish(scanCards(text));
    return {
      cards: cards.map(({ question, answer, category }) => ({
        question,
        answer,
        ...(category && { category }),
      })),
      problems,
    };
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    return { cards: [], problems: [{ line: 1, reason: error.message }] };
  }
}

/** Reads the same in steps, with the separator that the user chose or else the likeliest. */
export function* scanCards(text: string, chosenSeparator?: string): Work<CardSheet> {
  refuseLargerThan(MAX_TEXT_BYTES, text.length, 'This text');
  if (text.includes('\0')) throw new InputError(NOT_UTF8);

  const lines = splitLines(text);
  const preamble = readPreamble(lines);
  const separator =
    chosenSeparator ?? preamble.separator ?? detectSeparator(lines, preamble.length);

  const rows: Row[] = [];
  for (const row of readRows(lines, separator, preamble.length)) {
    // One more than the limit may be a header.
    refuseTooManyCards(rows.push(row) - 1);
    if (rows.length % STEP === 0) yield row.line / lines.length / 2;
  }

  const sheet: CardSheet = { cards: [], problems: [], unused: [], separator };
  const table = layOut(sheet, rows, separator, preamble);
  for (const [index, row] of table.rows.entries()) {
    addRow(sheet, row, table, preamble);
    if (index % STEP === 0) yield 0.5 + index / table.rows.length / 2;
  }
  refuseTooManyCards(sheet.cards.length);
  return sheet;
}

function splitLines(text: string): string[] {
  // A table copied from a chat or a wiki comes inside a Markdown code fence.
  const lines = text
    .replace(/^\uFEFF/, '')
    .replace(/^```\w*$/gm, '')
    .split(/\r\n?|\n/);
  // Quizlet can also put all its cards on one line, with semicolons between them.
  const cards = lines[1] || lines.length > 2 ? [] : (lines[0] ?? '').split(';').filter(Boolean);
  const allHave = (separator: string): boolean => cards.every((card) => card.includes(separator));
  return (cards.length > 1 && allHave('\t')) || (cards.length > 2 && allHave(',')) ? cards : lines;
}

function addRow(
  sheet: CardSheet,
  { line, text, cells, strayQuotes }: Row,
  { columns, names }: Table,
  { anki }: Preamble,
): void {
  if (strayQuotes && text.split('"').length % 2 === 0) {
    sheet.problems.push(problemAt(line, 'A quote is never closed', text));
    return;
  }
  if (names && cells.slice(names.length).some((cell) => cell.trim())) {
    sheet.problems.push(
      problemAt(
        line,
        'More columns than the header. Put quotes around text that holds the separator',
        text,
      ),
    );
    return;
  }

  const used = [columns.question, columns.answer, columns.category, ...(anki?.bookkeeping ?? [])];
  for (const [index, cell] of cells.slice(0, MAX_COLUMNS).entries()) {
    if (!used.includes(index) && cell.trim())
      noteUnused(sheet, names?.[index]?.trim() || `column ${index + 1}`);
  }

  const cell = (index: number): string => unguardFormula(cells[index] ?? '');
  const card = {
    line,
    question: cell(columns.question),
    answer: cell(columns.answer),
    category: cell(columns.category),
  };
  if (anki?.html || anki?.hasNoteTypes) addAnkiNote(sheet, card, anki.html);
  else addToSheet(sheet, card);
}
