import Papa from 'papaparse';

export interface Row {
  line: number;
  /** The row as it was written. */
  text: string;
  cells: string[];
  /** Its quotes do not follow CSV's rules, so they were kept as text. */
  strayQuotes: boolean;
}

/** A quoted cell that runs on for more lines than this counts as never closed. */
const MAX_QUOTED_LINES = 1000;

/** People type `a, "b, c"`, but in CSV a quote opens a cell only as its first character. */
function closeUpQuotes(text: string, delimiter: string): string {
  return text
    .split('"')
    .map((part, index, { length }) => {
      const beforeOpeningQuote = index % 2 === 0 && index < length - 1;
      return beforeOpeningQuote && part.endsWith(`${delimiter} `) ? part.slice(0, -1) : part;
    })
    .join('"');
}

function parse(text: string, delimiter: string): { cells: string[]; fault?: string } {
  const { data, errors } = Papa.parse<string[]>(closeUpQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
  });
  return { cells: data[0] ?? [], fault: errors[0]?.code };
}

/** The line on which a row that opens a quoted cell has an even number of quotes again. */
function closingLine(lines: readonly string[], start: number): number {
  const last = Math.min(lines.length, start + MAX_QUOTED_LINES);
  for (let index = start + 1; index < last; index++) {
    if ((lines[index] ?? '').split('"').length % 2 === 0) return index;
  }
  return start;
}

/**
 * The rows that hold any text. Each is parsed alone, so that one stray quote, which Quizlet and
 * people write freely, never swallows the rows after it.
 */
export function* readRows(lines: readonly string[], separator: string, from = 0): Generator<Row> {
  for (let index = from; index < lines.length; index++) {
    const line = index + 1;
    const first = lines[index] ?? '';
    if (!first.trim()) continue;

    let text = first;
    let { cells, fault } = parse(text, separator);
    if (fault === 'MissingQuotes') {
      const end = closingLine(lines, index);
      text = lines.slice(index, end + 1).join('\n');
      ({ cells, fault } = parse(text, separator));
      if (!fault) index = end;
    }
    if (fault) yield { line, text: first, cells: first.split(separator), strayQuotes: true };
    else if (cells.some((cell) => cell.trim())) yield { line, text, cells, strayQuotes: false };
  }
}
