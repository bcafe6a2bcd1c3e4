/** The FAA's contractions that a student would not read at a glance. */
const CONTRACTIONS: Record<string, string> = {
  MUNI: 'Municipal',
  FLD: 'Field',
  RGNL: 'Regional',
  INTL: 'International',
  MEML: 'Memorial',
  EXEC: 'Executive',
  NTL: 'National',
  NATL: 'National',
  TRML: 'Terminal',
};

const INITIALS = new Set(
  `AAF AF AFB ANGB ARB AS CGS II III JB JNGB JRB LRRS LZ MBS MCAF MCALF MCAS NAF NALF NAS NASA NAWS
   NOLF NS NSF PMRF RWJ TSTC USAF USFS`.split(/\s+/),
);
const SMALL_WORDS = new Set(['AND', 'AT', 'OF', 'THE']);

/** Turns the FAA's `CHICAGO O'HARE INTL` into `Chicago O'Hare International`. */
export function titleCase(capitals: string): string {
  return capitals.replace(/\b(MC|O') (?=[A-Z])/g, '$1').replace(/[A-Z\d]+('S\b)?/g, caseWord);
}

function caseWord(word: string, _possessive: unknown, offset: number): string {
  if (INITIALS.has(word)) return word;
  if (offset > 0 && SMALL_WORDS.has(word)) return word.toLowerCase();
  if (/^MC../.test(word)) return `Mc${capitalise(word.slice(2))}`;
  return CONTRACTIONS[word] ?? capitalise(word);
}

function capitalise(word: string): string {
  return word.charAt(0) + word.slice(1).toLowerCase();
}
