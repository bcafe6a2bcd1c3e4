import Papa from 'papaparse';

import type { CardText } from '../ownCards/ownCardRules.ts';

/** Excel needs the byte-order mark to read UTF-8. Anki would take a plain header for a card. */
export const CSV_PREAMBLE = '\uFEFF#separator:Comma\r\n#html:false\r\n#columns:Question,Answer\r\n';

/** Text that already looks guarded is guarded again, so that reading takes off just what we put on. */
const FORMULA = /^'*[=+\-@＝＋－＠]/;

/** CSV rows for Anki and spreadsheets. A cell that could run as a formula starts with an apostrophe. */
export function writeCsv(cards: readonly CardText[]): string {
  const rows = cards.map(({ question, answer }) => [question, answer]);
  return `${Papa.unparse(rows, { quotes: true, escapeFormulae: FORMULA })}\r\n`;
}

export function unguardFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}
