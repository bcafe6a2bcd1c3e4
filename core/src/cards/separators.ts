import { findHeader } from './header.ts';
import { readRows, type Row } from './readRows.ts';

/** In order of preference: the further down, the more often it is just part of a card's text. */
export const SEPARATORS = [
  { label: 'Tab', value: '\t' },
  { label: 'Pipe', value: '|' },
  { label: 'Semicolon', value: ';' },
  { label: 'Comma', value: ',' },
  { label: 'Dash', value: ' - ' },
  { label: 'Colon', value: ':' },
];

const SAMPLE_ROWS = 200;

function splitsNumber(cells: readonly string[], index: number, separator: string): boolean {
  const [before = '', cell = ''] = cells.slice(index - 1);
  return separator === ',' && /\d$/.test(before) && /^\d{3}(?!\d)/.test(cell);
}

/** Whether a cell's leading separator reads as prose: as in "1,320 lb", or "mixture, then fuel". */
export function continuesText(cells: readonly string[], index: number, separator: string): boolean {
  return (
    splitsNumber(cells, index, separator) ||
    (/^[,;:]$/.test(separator) && cells[index]?.[0] === ' ')
  );
}

function score(rows: readonly Row[], separator: string): number {
  if (findHeader(rows)) return Infinity;
  const split = rows.filter(({ cells }) => cells.length > 1 && !splitsNumber(cells, 1, separator));
  // Nobody types a tab inside a card, however many lines of a pasted card lack one.
  if (
    separator === '\t' &&
    split.length > 0 &&
    (split[0] === rows[0] || split.length > rows.length / 3)
  )
    return rows.length;
  const doubtful = split.filter(
    ({ cells, strayQuotes }) =>
      strayQuotes || (separator !== ';' && continuesText(cells, 1, separator)),
  );
  return split.length - doubtful.length / 2;
}

export function detectSeparator(lines: readonly string[], from: number): string {
  let best = { value: '\t', score: 0 };
  for (const { value } of SEPARATORS) {
    const sample: Row[] = [];
    for (const row of readRows(lines, value, from)) if (sample.push(row) === SAMPLE_ROWS) break;
    const candidate = { value, score: score(sample, value) };
    if (candidate.score > best.score) best = candidate;
  }
  return best.value;
}
