const WORDS_BEFORE = 5;
const WORDS = 28;

export interface ExcerptWord {
  text: string;
  isMatch: boolean;
}

// The server matches stems, so "landings" finds "landed". Cutting common endings comes close.
const stem = (word: string): string =>
  word.toLowerCase().replace(/^(.{3,}?)(ings?|ed|es|e|s)$/, '$1');

/** The words of a search result around its first match, with the matches marked. */
export function excerpt(text: string, query: string): ExcerptWord[] {
  const parts = (value: string): string[] => value.split(/[\s!-/:-@“”‘’]+/).filter(Boolean);
  const stems = parts(query).map(stem);
  const words = text.split(/\s+/).map((word) => ({
    text: word,
    isMatch: parts(word).some((part) => stems.includes(stem(part))),
  }));

  const start = Math.max(0, words.findIndex((word) => word.isMatch) - WORDS_BEFORE);
  const gap = (isCut: boolean): ExcerptWord[] => (isCut ? [{ text: '…', isMatch: false }] : []);
  return [
    ...gap(start > 0),
    ...words.slice(start, start + WORDS),
    ...gap(start + WORDS < words.length),
  ];
}
