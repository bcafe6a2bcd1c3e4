/** A labelled figure, or one line of working. */
export interface Line {
  label: string;
  text: string;
}

export type Standing = 'good' | 'caution' | 'bad';

/** The outcome of one check. */
export interface Finding {
  standing: Standing;
  text: string;
}

/** The first column names each row. */
export interface Table {
  columns: string[];
  rows: { cells: string[]; total?: boolean }[];
}

/** A calculation put into words once, for the screen, the printed page and the examiner. */
export interface Worksheet {
  /** What went in. */
  given: Line[];
  verdict: Finding;
  figures: Line[];
  table?: Table;
  findings: Finding[];
  working: Line[];
  assumptions: string[];
  sources: string[];
}
