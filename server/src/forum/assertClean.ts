import { Refusal } from '@checkride/core/contract';
import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

const matcher = new RegExpMatcher({
  ...englishDataset.build(),
  ...englishRecommendedTransformers,
});

// What pilots write that the library would refuse.
const INNOCENT = [
  /\b(cock ?pits?|(drain|fuel) cocks?|retard(ants?|ing)|scat|assy|wankel|lube job|annals)\b/gi,
  /\bretard(s|ed)? (the )?(throttle|spark|timing|ignition|power|mixture)/gi,
  /\b(throttle|spark|timing|ignition) (is |was |fully )?retard(ed)?\b/gi,
  /\b(cum laude|cumming?s?|dick(in)?son|fagan|fuku\w+|hooker harness)/gi,
  // A first name, turbine inlet temperature, and smoke in a METAR.
  /\b(Dick|TIT|FU)\b/g,
];

// The library reads digits as letters, which turns 455 lb and the airport 4S5 into swearing.
const NUMBER_OR_CODE = /^(?=.*\d)[^a-z]*[a-z]?[^a-z]*$/i;

/** Refuses the first field that holds an obscenity, and quotes the word so it can be changed. */
export function assertClean(fields: Record<string, string>): void {
  for (const [field, text] of Object.entries(fields)) {
    const word = findObscenity(text);
    if (word) throw new Refusal('language', { field, message: `Please reword “${word}”.` });
  }
}

function findObscenity(text: string): string | undefined {
  const innocent = INNOCENT.flatMap((pattern) => [...text.matchAll(pattern)]);
  return matcher
    .getAllMatches(text, true)
    .filter(
      ({ startIndex, endIndex }) =>
        !innocent.some(
          ({ index, 0: words }) => index <= startIndex && endIndex < index + words.length,
        ),
    )
    .map(({ startIndex, endIndex }) => text.slice(startIndex, endIndex + 1).slice(0, 30))
    .find((word) => !NUMBER_OR_CODE.test(word));
}
