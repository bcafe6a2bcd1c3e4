import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createCardSearch } from './createCardSearch.ts';
import { makeCards } from './testing/makeCards.ts';
import { words } from './words.ts';

const search = createCardSearch(
  makeCards('deck', [
    { id: 'trim', question: 'How do you trim the elevator?', answer: 'With a switch' },
    { id: 'ramp', question: 'Ramp weight?', answer: '1,324 lb', why: 'Above the takeoff weight.' },
    { id: 'takeoff', question: 'Takeoff weight?', answer: '1,320 lb' },
    { id: 'va', question: 'What is VA?', answer: '102 KIAS' },
    { id: 'vs0', question: 'What is VS0?', answer: '37 KIAS' },
    { id: 'load', question: 'Negative limit?', answer: '−2.0 g' },
    { id: 'french', question: 'Vitesse de décrochage ?', answer: '失速速度' },
  ]),
);

describe('searching cards', () => {
  it.each([
    ['TAKEOFF  weight', ['takeoff', 'ramp']],
    ['weight take', ['takeoff', 'ramp']],
    ['1320', ['takeoff']],
    ['1,320lb', ['takeoff']],
    ['va', ['va']],
    ['Vso', ['vs0']],
    ['-2.0', ['load']],
    ['decrochage', ['french']],
    ['速度', ['french']],
    ['.*', []],
    ['  ', []],
    ['takeoff elevator', []],
  ])('%j finds %j', (query, ids) => {
    expect(search(query).map(({ id }) => id)).toEqual(ids);
  });

  it('finds any card by its own question', async () => {
    await fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (question) => {
        fc.pre(words(question).length > 0);
        const cards = makeCards('deck', [{ question }]);
        expect(createCardSearch(cards)(question)).toEqual(cards);
      }),
    );
  });
});
