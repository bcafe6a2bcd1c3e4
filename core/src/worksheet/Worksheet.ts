/** A labelled figure, or one line of working. */
export interface Line {
  label: string;
  text: string;
}

/** The working for one part of a result. */
export interface Stage {
  title: string;
  lines: Line[];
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
  working: Stage[];
  assumptions: string[];
  sources: string[];
}
