export interface Explanation {
  /** As a pilot would read it aloud. */
  meaning: string;
  /** What an examiner is likely to ask next. */
  note?: string;
}

/** Gets the pattern's captures, with `''` for one that took no part. Null passes the group on. */
type Reader = (...captures: string[]) => string | Explanation | null;

export interface Rule {
  /** Matches whole words at the start of what is left of a report. */
  pattern: RegExp;
  explain: (...captures: string[]) => Explanation | null;
}

export function rule(words: RegExp | string, meaning: string | Reader, note?: string): Rule {
  return {
    pattern: new RegExp(`^(?:${typeof words === 'string' ? words : words.source})[.=]?(?= |$)`),
    explain: (...captures) => {
      const read = typeof meaning === 'string' ? meaning : meaning(...captures);
      return typeof read === 'string' ? { meaning: read, note } : read;
    },
  };
}
