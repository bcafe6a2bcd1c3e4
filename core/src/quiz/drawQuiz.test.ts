import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { seededRandom } from '../random/index.ts';
import type { Card } from '../study/index.ts';
import { makeCards } from '../study/testing/makeCards.ts';
import { drawQuiz, drawRetry } from './drawQuiz.ts';
import { QUIZ_LENGTHS } from './quizRules.ts';
import { checkSelection, deckSource, type CardSource } from './sampleCards.ts';

const reserve = makeCards('reserve', ['Alpha', 'Bravo', 'Charlie', 'Delta']);
const numbered = (id: string, size: number) => makeCards(id, Array(size).fill({}));
const toSource = (cards: Card[]) => deckSource({ id: cards[0]?.categoryId, name: '', cards });

/** Up to 30 categories, drawing on so few answers that many repeat. */
const selections = fc
  .array(
    fc.array(
      fc.nat(6).map((n) => `${n} lb`),
      { maxLength: 70, size: 'medium' },
    ),
    {
      minLength: 1,
      maxLength: 30,
    },
  )
  .map((categories) => categories.map((answers, index) => makeCards(`c${index}`, answers)));

describe('drawing a quiz', () => {
  it('asks as many different cards as it can, each with four different choices', async () => {
    await fc.assert(
      fc.asyncProperty(
        selections,
        fc.constantFrom(...QUIZ_LENGTHS),
        fc.integer(),
        async (decks, length, seed) => {
          const sources = decks.map(toSource);
          const quiz = await drawQuiz(length, { sources, reserve, random: seededRandom(seed) });

          const asked = new Set(quiz.map(({ card }) => card));
          expect(quiz).toHaveLength(Math.min(length, decks.flat().length));
          expect(decks.flat().filter((card) => asked.has(card))).toHaveLength(quiz.length);
          for (const { card, choices } of quiz) {
            expect(choices).toHaveLength(4);
            expect(new Set(choices).size).toBe(4);
            expect(choices).toContain(card.answer);
          }
        },
      ),
    );
  });

  it('fills a quiz from many categories of one card each', async () => {
    const sources = Array.from({ length: 40 }, (_, index) => toSource(numbered(`c${index}`, 1)));
    expect(await drawQuiz(20, { sources, reserve, random: seededRandom(1) })).toHaveLength(20);
  });

  it('reads a few hundred of 10,000 cards, and still takes wrong choices from the same category', async () => {
    let cardsRead = 0;
    const sources = Array.from({ length: 110 }, (_, index): CardSource => {
      const source = toSource(numbered(`c${index}`, 91));
      return {
        ...source,
        read(start, count) {
          cardsRead += count;
          return source.read(start, count);
        },
      };
    });
    const quiz = await drawQuiz(20, { sources, reserve, random: seededRandom(1) });

    expect(cardsRead).toBeLessThanOrEqual(300);
    for (const { card, choices } of quiz) {
      expect(choices.filter((choice) => choice.endsWith(` ${card.categoryId}`))).toHaveLength(4);
    }
  });

  it('comes round to every card of a large selection', async () => {
    const material = {
      sources: [toSource(numbered('big', 400)), toSource(numbered('small', 2))],
      reserve,
      random: seededRandom(1),
    };
    const asked = new Set<string>();
    for (let run = 0; run < 400 && asked.size < 402; run++) {
      for (const { card } of await drawQuiz(20, material)) asked.add(card.id);
    }
    expect(asked.size).toBe(402);
  });
});

describe('retrying the missed questions', () => {
  it('gives a single one four choices from its own category', async () => {
    const cards = makeCards('colors', ['Red', 'Green', 'Blue', 'White']);
    const sources = [toSource(numbered('other', 500)), toSource(cards)];
    const quiz = await drawRetry([cards[2]], { sources, reserve, random: seededRandom(1) });

    expect(quiz.map(({ card }) => card)).toEqual([cards[2]]);
    expect(quiz[0].choices.toSorted()).toEqual(['Blue', 'Green', 'Red', 'White']);
  });
});

describe('checking a selection', () => {
  it('asks for a category when none is selected', async () => {
    expect(await checkSelection([])).toEqual({ kind: 'nothing-selected' });
  });

  it('is ready exactly when the selection as a whole has four different answers', async () => {
    await fc.assert(
      fc.asyncProperty(selections, fc.nat(4), async (all, keep) => {
        const decks = all.slice(0, 3).map((cards) => cards.slice(0, keep));
        const distinctAnswers = new Set(decks.flat().map(({ answer }) => answer)).size;
        expect(await checkSelection(decks.map(toSource))).toEqual(
          distinctAnswers < 4 ? { kind: 'too-few-answers', distinctAnswers } : { kind: 'ready' },
        );
      }),
    );
  });

  it('counts rewordings once, and finds a fourth answer at the very end', async () => {
    const answers = [...Array(200).fill('Yes'), 'yes.', 'No', '70 KIAS', '70 knots'];
    expect(await checkSelection([toSource(makeCards('a', answers))])).toEqual({
      kind: 'too-few-answers',
      distinctAnswers: 3,
    });
    expect(await checkSelection([toSource(makeCards('a', [...answers, 'Maybe']))])).toEqual({
      kind: 'ready',
    });
  });
});
