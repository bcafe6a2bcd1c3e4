import { foldText } from './foldText.ts';

/** Words that pilots and the data write either way. A search for one finds both. */
const SPELLINGS = [
  ['saint', 'st'],
  ['fort', 'ft'],
  ['mount', 'mt'],
  ['international', 'intl'],
  ['municipal', 'muni'],
  ['regional', 'rgnl'],
  ['memorial', 'meml'],
  ['field', 'fld'],
] as const;
const OTHER_SPELLING = new Map<string, string>(
  SPELLINGS.flatMap(([long, short]) => [
    [long, short],
    [short, long],
  ]),
);

/** The FAA leaves this word out of its names, so it must not be required. */
const IMPLIED_WORD = /^airp(o(rt?)?)?$/;

/** Yields the numbers of the matching rows, best match first. A row can come more than once. */
export type TextSearch = (query: string) => Generator<number>;

/**
 * Searches rows of tab-separated fields. A whole field beats the start of a field, which beats words
 * that start anywhere; earlier rows win ties.
 *
 * All rows are kept in one string, because phones interpret JavaScript: there a native `indexOf`
 * over the lot is several times faster than any loop over the rows.
 */
export function createTextSearch(rows: readonly string[]): TextSearch {
  const text = `\n\t${foldText(rows.join('\t\n\t'))}\t\n`.replaceAll('\t', ' \t ');
  const rowStarts = [...positionsOf(text, ['\n'])];

  function* rowsWith(needles: string[]): Generator<number> {
    for (const position of positionsOf(text, needles)) yield lastAtOrBelow(rowStarts, position);
  }

  return function* search(query) {
    const typed = foldText(query).split(/\s+/).filter(Boolean);
    const words = typed.filter((word, index) => index === 0 || !IMPLIED_WORD.test(word));
    const [anchor, ...others] = words.map((word) => needlesFor(word)).sort(byLikelyRarity);
    if (!anchor) return;

    const phrases = needlesFor(...words).map((phrase) => `\t${phrase}`);
    yield* rowsWith(phrases.map((phrase) => `${phrase.trimEnd()} \t`));
    yield* rowsWith(phrases);
    for (const row of rowsWith(anchor)) {
      const line = text.slice(rowStarts[row], rowStarts[row + 1]);
      if (others.every((needles) => needles.some((needle) => line.includes(needle)))) yield row;
    }
  };
}

/** The words as typed, the last perhaps unfinished, and in their other spelling if they have one. */
function needlesFor(...words: string[]): string[] {
  const respelled = words.map((word) => OTHER_SPELLING.get(word) ?? word);
  const wordEnd = respelled.at(-1) === words.at(-1) ? '' : ' ';
  return [...new Set([` ${words.join(' ')}`, ` ${respelled.join(' ')}${wordEnd}`])];
}

/** Words with two spellings are the commonest, and long words the rarest. */
function byLikelyRarity(a: string[], b: string[]): number {
  return a.length - b.length || b.join().length - a.join().length;
}

/** Where any of the needles occurs, in order. */
function* positionsOf(text: string, needles: string[]): Generator<number> {
  const cursors = needles.map((needle) => ({ needle, at: text.indexOf(needle) }));
  for (;;) {
    let first;
    for (const cursor of cursors) {
      if (cursor.at >= 0 && (!first || cursor.at < first.at)) first = cursor;
    }
    if (!first) return;
    yield first.at;
    first.at = text.indexOf(first.needle, first.at + 1);
  }
}

function lastAtOrBelow(ascending: readonly number[], value: number): number {
  let [low, high] = [0, ascending.length];
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if ((ascending[middle] ?? Infinity) <= value) low = middle;
    else high = middle;
  }
  return low;
}
