import { pick } from '../../../../core/src/random/index.ts';
import { BACKUP, photoFile } from '../device.ts';
import { tagIn } from './SavedItems.ts';

const NUMBERS = ['0', '4', '15', '24', '170', '300', '850', '2550', '5,500', '29.92', '-12'];
const WORDS = ['kpao', 'KSFO ksql', 'half moon', 'fuel', 'crosswind', 'Vne?\t148\nVno?\t124'];
const DATES = ['', '0001-01-01', '2020-02-29', '2027-06-01', '2031-12-31', '9999-12-31'];
const AWKWARD = [
  '',
  '   ',
  '-',
  '1e999',
  'NaN',
  '1.2.3',
  '99999999999999999999',
  '１２３',
  '100%',
  'constructor',
  '(*[\\',
  '<b>bold</b> & "quoted"',
  "O'Hare; --",
  '=1+1',
  'a/b?c#d',
  'Zürich ✈️ مطار',
  'W'.repeat(70),
  'long '.repeat(1200),
];

/** Something to type into a field: what it asks for, or one time in three something awkward. */
export function textFor({ type, inputMode, value }, random) {
  if (type === 'date') return pick(DATES, random);
  if (type === 'time') return pick(['', '00:00', '18:30'], random);
  const fitting = /decimal|numeric/.test(inputMode) ? NUMBERS : [...WORDS, ...NUMBERS.slice(-3)];
  const text = pick(random() < 1 / 3 ? AWKWARD : fitting, random);
  return tagIn(value) ? `${tagIn(value)} ${text}` : text;
}

/** A file for any picker, so it is often of the wrong kind. */
export async function anyFile(random) {
  const csv = (text) => ({ name: 'cards.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
  return pick([BACKUP, await photoFile(), csv('Vx?,57\nVy?,62'), csv(''), csv('"\0')], random);
}
