/** The table entries on either side of a value. Both are the same entry on an exact hit. */
export interface Bracket<Entry> {
  low: Entry;
  high: Entry;
  /** How far the value lies from `low` towards `high`, from 0 to 1. */
  fraction: number;
  /** The value lies below the table, whose first entry stands in for it. */
  belowTable: boolean;
}

/** Finds a value among ascending entries. Null above the last: tables are never extrapolated. */
export function bracket<Entry>(
  entries: readonly Entry[],
  keyOf: (entry: Entry) => number,
  value: number,
): Bracket<Entry> | null {
  const index = entries.findIndex((entry) => keyOf(entry) >= value);
  const high = entries[index];
  if (high === undefined) return null;

  const low = entries[index - 1];
  if (low === undefined || keyOf(high) === value) {
    return { low: high, high, fraction: 0, belowTable: value < keyOf(high) };
  }
  const fraction = (value - keyOf(low)) / (keyOf(high) - keyOf(low));
  return { low, high, fraction, belowTable: false };
}

export interface Column {
  heading: number;
  index: number;
}

export function bracketColumns(headings: readonly number[], value: number): Bracket<Column> | null {
  const columns = headings.map((heading, index) => ({ heading, index }));
  return bracket(columns, ({ heading }) => heading, value);
}

export function interpolate<Entry>(
  { low, high, fraction }: Bracket<Entry>,
  read: (entry: Entry) => number,
): number {
  const from = read(low);
  return from + (read(high) - from) * fraction;
}

/** Interpolates along one row. NaN if a cell that it needs is blank. */
export function readRow(cells: readonly (number | null)[], columns: Bracket<Column>): number {
  return interpolate(columns, ({ index }) => cells[index] ?? NaN);
}

/** One entry on an exact hit, otherwise both. */
export function entriesOf<Entry>({ low, high }: Bracket<Entry>): Entry[] {
  return low === high ? [low] : [low, high];
}
