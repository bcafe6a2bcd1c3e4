import type { Columns } from './header.ts';
import { SEPARATORS } from './separators.ts';

export interface Preamble {
  /** How many lines it takes. */
  length: number;
  separator?: string;
  anki?: { html: boolean; hasNoteTypes: boolean; columns: Columns; bookkeeping: number[] };
}

/** A spreadsheet that saves such a line again pads it with its own separator. */
const ANKI_LINE =
  /^#(separator|html|columns|tags|deck|notetype|(?:guid|notetype|deck|tags) column):(.?[^,;\t]*)([,;\t])?/i;

/** Reads the lines in which Anki (`#separator:tab`) or Excel (`sep=;`) describe a file. */
export function readPreamble(lines: readonly string[]): Preamble {
  const [, excelSeparator] = /^sep=(.)$/i.exec(lines[0] ?? '') ?? [];
  if (excelSeparator) return { length: 1, separator: excelSeparator };

  const stated = new Map<string, string>();
  let length = 0;
  for (const line of lines) {
    const [, key, value = '', padding] = ANKI_LINE.exec(line.toLowerCase()) ?? [];
    if (!key && line.trim()) break;
    if (key) stated.set(key, (key === 'separator' && padding) || value.trim() || value);
    length++;
  }
  if (stated.size === 0) return { length: 0 };

  const column = (name: string): number => Number(stated.get(`${name} column`) ?? 0) - 1;
  const bookkeeping = ['guid', 'notetype', 'deck', 'tags'].map(column);
  const [question = 0, answer = 1] = [0, 1, 2, 3, 4, 5].filter(
    (index) => !bookkeeping.includes(index),
  );
  const named = stated.get('separator');
  return {
    length,
    separator: SEPARATORS.find(
      ({ label, value }) => named === label.toLowerCase() || named === value,
    )?.value,
    anki: {
      html: stated.get('html') === 'true',
      hasNoteTypes: column('notetype') >= 0,
      columns: { question, answer, category: column('deck') },
      bookkeeping,
    },
  };
}
