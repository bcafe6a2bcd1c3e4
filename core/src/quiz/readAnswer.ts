import { words } from '../study/words.ts';

/** For each quantity its units, and for each unit its spellings with the standard one first. */
const QUANTITIES = {
  speed: ['kt kts knot knots kias kcas ktas', 'mph'],
  weight: ['lb lbs pound pounds', 'kg kilogram kilograms'],
  height: ['ft foot feet'],
  length: ['in inch inches', 'cm', 'mm'],
  distance: ['nm', 'sm mile miles', 'km'],
  volume: ['gal gals gallon gallons', 'qt qts quart quarts', 'l liter liters litre litres'],
  pressure: ['psi', 'inhg', 'hpa mb millibars'],
  temperature: ['f fahrenheit', 'c celsius'],
  angle: ['° deg degree degrees'],
  electricity: ['v volt volts', 'amp amps ampere amperes'],
  frequency: ['mhz', 'khz'],
  time: ['s sec second seconds', 'min mins minute minutes', 'h hr hrs hour hours'],
  period: ['day days', 'month months', 'year years'],
  rotation: ['rpm'],
  load: ['g gs'],
  power: ['hp bhp horsepower'],
  share: ['% percent'],
};

const UNITS = new Map(
  Object.entries(QUANTITIES).flatMap(([quantity, units]) =>
    units.flatMap((unit) => {
      const spellings = unit.split(' ');
      return spellings.map((word) => [word, { quantity, standard: spellings[0] }] as const);
    }),
  ),
);

const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten eleven twelve'.split(
  ' ',
);
const ARTICLES = new Set(['a', 'an', 'the']);
const FILLERS = new Set(['about', 'approx', 'approximately', 'the', 'to', 'us', '+', '~']);

export interface AnswerReading {
  /** The same for answers that say the same: `1,320 lb` and `1320 pounds`. */
  key: string;
  /** The key without its units, to tell that `148` may mean `148 KIAS`. */
  unitlessKey: string;
  /** A quantity such as `speed`, or else `number`, `yes-no` or `words`. */
  kind: string;
  words: ReadonlySet<string>;
}

const isNumber = (word = '') => /^-?\.?\d/.test(word);

function standardize(word: string): string {
  if (NUMBER_WORDS.includes(word)) return String(NUMBER_WORDS.indexOf(word));
  if (word.includes('.') && !word.includes('/')) return String(Number(word));
  return UNITS.get(word)?.standard ?? word;
}

function isNeedless(word: string, index: number, all: string[]): boolean {
  const next = all[index + 1];
  if (next === undefined) return false;
  if (word === '°') return UNITS.get(next)?.quantity === 'temperature';
  return FILLERS.has(word) || (index === 0 && ARTICLES.has(word));
}

function kindOf(parts: string[]): string {
  if (['yes', 'no', 'true', 'false'].includes(parts[0] ?? '')) return 'yes-no';
  const unit = parts.find((word, index) => UNITS.has(word) && isNumber(parts[index - 1]));
  return UNITS.get(unit ?? '')?.quantity ?? (parts.some(isNumber) ? 'number' : 'words');
}

export function readAnswer(answer: string): AnswerReading {
  const parts = words(answer)
    .map(standardize)
    .filter((word, index, all) => !isNeedless(word, index, all));
  // An answer that is all punctuation has no words, and stands for itself.
  const key = parts.join(' ') || answer.trim();
  return {
    key,
    unitlessKey: parts.filter((word) => !UNITS.has(word)).join(' ') || key,
    kind: kindOf(parts),
    words: new Set(parts),
  };
}

export function saysTheSame(a: AnswerReading, b: AnswerReading): boolean {
  return a.key === b.key || a.key === b.unitlessKey || a.unitlessKey === b.key;
}
