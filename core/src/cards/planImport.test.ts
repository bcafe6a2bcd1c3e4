import { expect, test } from 'vitest';

import { finish } from '../work/index.ts';
import { planImport, scanCards } from './index.ts';

const library = {
  builtInNames: new Set(['limitations']),
  categories: new Map([['speeds', { name: 'Speeds', answers: new Map([['vy?', '62 KIAS']]) }]]),
};
const plan = (text, choices = {}) =>
  finish(
    planImport(
      finish(scanCards(`Question,Answer,Deck\n${text}`)),
      { category: 'SPEEDS', keepCategories: true, swapSides: false, ...choices },
      library,
    ),
  );

test('skips what is there, and reports a question that has another answer', () => {
  expect(plan('vy?,62  kias\nVY?,70 KIAS\nVX?,57\nVX?,57')).toEqual({
    cards: [{ line: 4, question: 'VX?', answer: '57', category: 'Speeds' }],
    duplicates: 2,
    problems: [{ line: 3, reason: 'Speeds has this question with another answer: “VY?”' }],
  });
});

test('gives categories names that an own category may have', () => {
  const { cards } = plan(`a,b,Limitations\nc,d,${'Private pilot / '.repeat(3)}Weather`);
  expect(cards.map(({ category }) => category)).toEqual([
    'My Limitations',
    'Private pilot / Pri…vate pilot / Weather',
  ]);
});

test('swaps sides, and puts all in the chosen category', () => {
  expect(plan('a,b,Other', { swapSides: true, keepCategories: false }).cards).toMatchObject([
    { question: 'b', answer: 'a', category: 'Speeds' },
  ]);
});

test('refuses a sheet that names too many categories', () => {
  expect(() => plan(Array.from({ length: 501 }, (_, index) => `a,b,${index}`).join('\n'))).toThrow(
    '500 categories',
  );
});
