export interface FoundCard {
  /** Its first line in a text, or its place among an Anki package's notes. */
  line: number;
  question: string;
  answer: string;
  category?: string;
}

export interface Problem {
  line: number;
  reason: string;
}

/** All that a file holds: every row ends up as a card or as a problem. */
export interface CardSheet {
  cards: FoundCard[];
  problems: Problem[];
  /** Columns or fields that hold text but have no place on a card. */
  unused: string[];
  /** What was taken to divide a text's columns. */
  separator?: string;
}
