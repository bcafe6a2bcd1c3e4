import { MAX_CATEGORY_NAME_LENGTH } from '../ownCards/ownCardRules.ts';
import { problemAt } from './addToSheet.ts';
import type { CardSheet } from './CardSheet.ts';
import { findHeader, type Columns } from './header.ts';
import type { Preamble } from './readPreamble.ts';
import type { Row } from './readRows.ts';
import { continuesText } from './separators.ts';

export interface Table {
  rows: Row[];
  columns: Columns;
  /** The header's cells, if there is one. */
  names?: string[];
}

/** Decides which rows hold cards, and which columns their sides. */
export function layOut(
  sheet: CardSheet,
  rows: Row[],
  separator: string,
  { anki }: Preamble,
): Table {
  if (anki) return { rows, columns: anki.columns };

  const header = findHeader(rows);
  if (header) {
    for (const { line, cells, text } of rows.slice(0, header.index)) {
      const isTitle = cells.filter((cell) => cell.trim()).length === 1;
      if (!isTitle) sheet.problems.push(problemAt(line, 'Above the header', text));
    }
    const body = rows.slice(header.index).filter(({ text }) => text !== header.row.text);
    return { rows: body, columns: header.columns, names: header.row.cells };
  }

  // A spreadsheet gives every row the same number of cells. Pasted text has only two sides.
  const width = rows[0]?.cells.length ?? 0;
  if (
    width > 2 &&
    rows.every(({ cells }) => cells.length === width) &&
    !rows.every(({ cells }) => continuesText(cells, 2, separator))
  ) {
    const first = Math.max(
      0,
      rows[0]?.cells.findIndex((_, index) => rows.some(({ cells }) => cells[index]?.trim())) ?? 0,
    );
    const namesCategories = rows.every(
      ({ cells }) => (cells[first + 2] ?? '').length <= MAX_CATEGORY_NAME_LENGTH,
    );
    return {
      rows,
      columns: { question: first, answer: first + 1, category: namesCategories ? first + 2 : -1 },
    };
  }
  return {
    rows: asPastedCards(rows, separator),
    columns: { question: 0, answer: 1, category: -1 },
  };
}

/** Quizlet quotes nothing: further separators, and lines without one, belong to the answer. */
function asPastedCards(rows: Row[], separator: string): Row[] {
  const cards: Row[] = [];
  for (const row of rows) {
    const [question = '', ...rest] = hasLiteralQuotes(row, separator)
      ? row.text.split(separator)
      : row.cells;
    const previous = cards.at(-1);
    if (rest.length === 0 && previous?.cells.length === 2) {
      previous.cells[1] += `\n${row.text}`;
      continue;
    }
    while (rest.length > 1 && !rest.at(-1)?.trim()) rest.pop();
    cards.push({
      ...row,
      strayQuotes: false,
      cells: rest.length > 0 ? [question, rest.join(separator)] : [question],
    });
  }
  return cards;
}

/** Between tabs, a spreadsheet quotes either every cell or only those that need it. */
function hasLiteralQuotes({ text, cells }: Row, separator: string): boolean {
  return (
    separator === '\t' &&
    !cells.some((cell) => /["\t\n]/.test(cell)) &&
    !text.split('\t').every((cell) => !cell || cell.startsWith('"'))
  );
}
