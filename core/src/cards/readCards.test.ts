import * as fc from 'fast-check';
import { existsSync, readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { cardTextSchema } from '../ownCards/index.ts';
import { finish } from '../work/index.ts';
import { CSV_PREAMBLE, readCards, scanCards, writeCsv } from './index.ts';

const SHARED = '../shared/data/cards/texts.jsonl';
const sides = (text) => readCards(text).cards.map((card) => Object.values(card));
const THREE = [
  ['Weight?', '1,320 lb'],
  ['Load?', '-2.0 g'],
  ['Météo?', '<3 SM'],
];

test.skipIf(!existsSync(SHARED))('gives the known cards of the reference texts', () => {
  for (const line of readFileSync(SHARED, 'utf8').trim().split('\n')) {
    const { name, text, cards, problems } = JSON.parse(line);
    expect(readCards(text).cards, name).toStrictEqual(cards);
    expect(readCards(text).problems, name).toHaveLength(problems);
  }
});

test.each([
  ['tabs', 'Weight?\t1,320 lb\nLoad?\t-2.0 g\nMétéo?\t<3 SM'],
  ['unquoted commas', 'Weight?,1,320 lb\nLoad?,-2.0 g\nMétéo?,<3 SM'],
  ['semicolons and old Mac line ends', 'Weight?;1,320 lb\rLoad?;-2.0 g\r\rMétéo?;<3 SM\r'],
  ['a code fence', '```tsv\nWeight?\t1,320 lb\nLoad?\t-2.0 g\nMétéo?\t<3 SM\n```'],
  ['pipes', 'Weight? | 1,320 lb\nLoad? | -2.0 g\nMétéo? | <3 SM'],
  ['dashes', 'Weight? - 1,320 lb\nLoad? - -2.0 g\nMétéo? - <3 SM'],
  ['Quizlet on one line', 'Weight?\t1,320 lb;Load?\t-2.0 g;Météo?\t<3 SM;'],
  [
    'a title and a reversed header',
    'Club deck\n\nBACK , Front\n"1,320 lb",Weight?\n,\n-2.0 g,Load?\n<3 SM,Météo?',
  ],
  ['spaces before quotes', 'Question, Answer\nWeight?, "1,320 lb"\nLoad?, -2.0 g\nMétéo?, <3 SM'],
  ['Excel’s sep line', 'sep=;\nTerm;Definition\nWeight?;1,320 lb\nLoad?;-2.0 g\nMétéo?;<3 SM'],
  ['empty outer columns', ',Weight?,"1,320 lb",\n,Load?,-2.0 g,\n,Météo?,<3 SM,'],
  ['a repeated header', 'Q,A\nWeight?,"1,320 lb"\nQ,A\nLoad?,-2.0 g\nMétéo?,<3 SM'],
  [
    'Anki HTML',
    '#html:true\n<div>Weight?</div>\t1,320&nbsp;lb\nLoad?\t<b>-2.0</b> g\nM&eacute;téo?\t<3 SM',
  ],
])('reads %s', (_name, text) => {
  expect(sides(text)).toEqual(THREE);
  expect(readCards(text).problems).toEqual([]);
});

test('keeps the quotes of pasted text, and a stray one swallows nothing', () => {
  expect(
    sides(
      '"Roger"\tReceived\n"Wilco means?\tWill comply\n"Say again" asks?\tTo repeat\nProp?\t67"',
    ),
  ).toEqual([
    ['"Roger"', 'Received'],
    ['"Wilco means?', 'Will comply'],
    ['"Say again" asks?', 'To repeat'],
    ['Prop?', '67"'],
  ]);
});

test('names the line and reason of each row that cannot be used', () => {
  const text = `Question,Answer\n"Two\nlines?",Yes\n,Orphan\nLong?,${'x'.repeat(1001)}\nWeight?,1,320 lb\nOpen?,"never closed\nLast?,Kept`;
  expect(sides(text)).toEqual([
    ['Two\nlines?', 'Yes'],
    ['Last?', 'Kept'],
  ]);
  expect(readCards(text).problems).toEqual([
    { line: 4, reason: 'No question: “Orphan”' },
    { line: 5, reason: 'The answer is over 1,000 characters: “Long?”' },
    { line: 6, reason: expect.stringContaining('More columns than the header') },
    { line: 7, reason: expect.stringContaining('never closed') },
  ]);
});

test('names the columns that it does not import, and obeys a chosen separator', () => {
  expect(finish(scanCards('Question,Notes,Answer\nVY?,p. 4-3,62')).unused).toEqual(['Notes']);
  expect(finish(scanCards('a;b,c', ',')).cards).toEqual([
    { line: 1, question: 'a;b', answer: 'c' },
  ]);
});

test('turns a cloze into a card, marks media, and reports a note that is only media', () => {
  const text =
    '#html:true\nVY is {{c1::62::speed}} and VX {{c2::57}}\t\nSign?<img src="a.png">\t10<sup>2</sup>\n[sound:a.mp3]\tHello';
  expect(sides(text)).toEqual([
    ['VY is [speed] and VX […]', '62; 57'],
    ['Sign? [picture]', '10^2'],
  ]);
  expect(readCards(text).problems).toMatchObject([{ line: 4 }]);
});

test('refuses UTF-16 and too many cards', () => {
  expect(readCards('a\0,\0b\0').problems[0].reason).toContain('CSV UTF-8');
  expect(readCards('a\tb\n'.repeat(100_001))).toEqual({
    cards: [],
    problems: [{ line: 1, reason: expect.stringContaining('100,000') }],
  });
});

const awkward = fc.constantFrom(
  ',',
  ';',
  '"',
  "'",
  '\n',
  '\t',
  '=',
  '-',
  '+',
  '@',
  '#',
  '<b>',
  '&amp;',
  ' ',
  '1,320',
  'é',
  '✈️',
  'question',
  '{{c1::x}}',
);
const side = fc.string({ unit: awkward, minLength: 1, maxLength: 6 }).map((text) => text.trim());
const deck = fc.array(
  fc
    .record({ question: side, answer: side })
    .filter((card) => cardTextSchema.safeParse(card).success),
  { minLength: 1 },
);

test('an export reads back unchanged, and no cell of it starts a formula', async () => {
  await fc.assert(
    fc.property(deck, (cards) => {
      const csv = CSV_PREAMBLE + writeCsv(cards);
      expect(readCards(csv)).toEqual({ cards, problems: [] });
      expect(
        Papa.parse(csv, { delimiter: ',' })
          .data.flat()
          .filter((cell) => /^[=+\-@\t\r]/.test(cell)),
      ).toEqual([]);
    }),
    { numRuns: 1000 },
  );
});

test('any sheet with a header gives its cards, whatever the separator, order and line ends', async () => {
  const style = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
  });
  const unguarded = deck.filter((cards) =>
    cards.every(({ question, answer }) => !question.startsWith("'") && !answer.startsWith("'")),
  );
  await fc.assert(
    fc.property(
      unguarded,
      style,
      fc.constantFrom(['question', 'answer'], ['answer', 'question']),
      (cards, options, columns) => {
        expect(readCards(Papa.unparse(cards, { ...options, columns }))).toEqual({
          cards,
          problems: [],
        });
      },
    ),
    { numRuns: 1000 },
  );
});
