import type { Row } from './readRows.ts';

export interface Columns {
  question: number;
  answer: number;
  /** −1 for none. */
  category: number;
}

const NAMES = {
  question: /^(questions?|q|front|terms?|prompts?)$/,
  answer: /^(answers?|a|back|definitions?|responses?)$/,
  category: /^(category|categories|decks?|topics?|subjects?)$/,
};

/** A header is looked for this far down, under any title. */
const HEADER_ROWS = 10;

export function findHeader(
  rows: readonly Row[],
): { index: number; row: Row; columns: Columns } | undefined {
  for (const [index, row] of rows.slice(0, HEADER_ROWS).entries()) {
    const names = row.cells.map((cell) => cell.toLowerCase().replace(/[\s"':*#]/g, ''));
    const find = (pattern: RegExp): number => names.findIndex((name) => pattern.test(name));
    const columns = {
      question: find(NAMES.question),
      answer: find(NAMES.answer),
      category: find(NAMES.category),
    };
    if (columns.question >= 0 && columns.answer >= 0) return { index, row, columns };
  }
  return undefined;
}
