import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { seededRandom } from '../random/index.ts';
import type { Card } from '../study/index.ts';
import { makeCards } from '../study/testing/makeCards.ts';
import { writeQuestions } from './writeQuestions.ts';

/** Asserts the wrong choices offered for the first card of a pool, whatever the seed. */
async function expectWrongChoices(pool: Card[], expected: string[]) {
  await fc.assert(
    fc.property(fc.integer(), (seed) => {
      const [{ card, choices }] = writeQuestions(pool.slice(0, 1), pool, seededRandom(seed));
      expect(choices.toSorted()).toEqual([card.answer, ...expected].toSorted());
    }),
  );
}

describe('wrong choices', () => {
  it('are of the same kind as the right answer', async () => {
    await expectWrongChoices(
      makeCards('a', ['148 KIAS', '50 lb', '57 knots', '100LL', '62 kt', '240 °F', '120 mph']),
      ['57 knots', '62 kt', '120 mph'],
    );
  });

  it('are of the same family before the same kind', async () => {
    const settings = ['Flaps 10°', 'Flaps 25°', 'Flaps UP', 'Flaps FULL'];
    await expectWrongChoices(
      makeCards('a', [...settings.map((answer) => ({ answer, family: 'flaps' })), 'Bank 45°']),
      settings.slice(1),
    );
  });

  it('come from the same category before any other, however unlike', async () => {
    await expectWrongChoices(
      [...makeCards('a', ['148 KIAS', '50 lb', 'Blue']), ...makeCards('b', ['57 KIAS', 'Green'])],
      ['50 lb', 'Blue', '57 KIAS'],
    );
  });

  it('never say the right answer in other words', async () => {
    await expectWrongChoices(
      makeCards('a', ['1,320 lb', '1320 pounds', '1320', 'Red', 'Green', 'Blue']),
      ['Red', 'Green', 'Blue'],
    );
  });

  it('are never also true, even where another card repeats such an answer', async () => {
    await expectWrongChoices(
      makeCards('a', [
        { question: 'Name a fuel color', answer: 'Blue', alsoTrue: ['a-1'] },
        'Green',
        'green.',
        { question: 'name a fuel color', answer: 'Straw' },
        '1 lb',
        '2 lb',
        '3 lb',
      ]),
      ['1 lb', '2 lb', '3 lb'],
    );
  });

  it('echo the question when the right answer does', async () => {
    await expectWrongChoices(
      makeCards('a', [
        { question: 'Which pump primes?', answer: 'Hand pump' },
        ...['Boost pump', 'Aux pump', 'Main pump', 'Left wing', 'Tail cone', 'Nose gear'],
      ]),
      ['Boost pump', 'Aux pump', 'Main pump'],
    );
  });

  it('leave the right answer equally often in each place', () => {
    const pool = makeCards('a', ['Red', 'Green', 'Blue', 'White']);
    const questions = writeQuestions(Array(4000).fill(pool[0]), pool, seededRandom(1));
    for (const place of [0, 1, 2, 3]) {
      const share = questions.filter(({ choices }) => choices[place] === 'Red').length / 4000;
      expect(Math.abs(share - 0.25)).toBeLessThan(0.03);
    }
  });
});
