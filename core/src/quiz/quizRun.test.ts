import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { makeCards } from '../study/testing/makeCards.ts';
import { choose, nextQuestion, percentCorrect, scoreOf, startQuiz } from './quizRun.ts';

const quizOf = (length: number) =>
  startQuiz(
    makeCards('deck', Array(length).fill('Right')).map((card) => ({
      card,
      choices: ['Right', 'Wrong'],
    })),
  );

describe('running a quiz', () => {
  it('scores the first choice for each question, however often anything is tapped', async () => {
    const taps = fc.array(fc.constantFrom('Right', 'Wrong'), { minLength: 1, maxLength: 3 });
    await fc.assert(
      fc.property(fc.array(taps, { minLength: 1, maxLength: 20 }), (questions) => {
        const finished = questions.reduce(
          (run, choices) => nextQuestion(nextQuestion(choices.reduce(choose, run))),
          quizOf(questions.length),
        );
        const missedIds = questions.flatMap(([first], index) =>
          first === 'Wrong' ? [`deck-${index}`] : [],
        );
        expect(finished.index).toBe(questions.length - 1);
        expect(scoreOf(finished)).toEqual({
          total: questions.length,
          correct: questions.length - missedIds.length,
          missedIds,
        });
      }),
    );
  });

  it('ignores a choice that was not offered', () => {
    const run = quizOf(2);
    expect(choose(run, 'Neither')).toBe(run);
  });

  it('rounds the percentage', () => {
    expect(percentCorrect({ correct: 2, total: 3 })).toBe(67);
    expect(percentCorrect({ correct: 0, total: 0 })).toBe(0);
  });
});
