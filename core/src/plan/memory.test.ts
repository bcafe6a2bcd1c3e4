import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { DAY } from '../time/index.ts';
import { daysSince, fsrs, remember, replay } from './memory.ts';

const NOW = Date.UTC(2027, 0, 7);
const history = fc.array(
  fc.record({
    kind: fc.constantFrom('recall', 'choice', 'drill'),
    correct: fc.boolean(),
    at: fc.integer({ min: NOW - 60 * DAY, max: NOW - DAY }),
  }),
  { maxLength: 12 },
);
const recallInAWeek = ({ state }) => fsrs.curve(7, state).retrievability;

test('a right choice counts for less than a recall, and for more than a miss', async () => {
  await fc.assert(
    fc.property(history, (reviews) => {
      const after = (kind, correct) =>
        recallInAWeek(remember(replay(reviews, NOW)?.memory, { kind, correct, at: NOW }));
      expect(after('choice', true)).toBeLessThan(after('recall', true));
      expect(after('choice', true)).toBeGreaterThan(after('recall', false));
    }),
  );
});

test('the order in which reviews were stored makes no difference', async () => {
  await fc.assert(
    fc.property(history, (reviews) => {
      expect(replay(reviews.toReversed(), NOW)).toEqual(replay(reviews, NOW));
    }),
  );
});

test('a review made under a clock that ran ahead waits for its time', () => {
  const ahead = { kind: 'recall', correct: true, at: NOW + 365 * DAY };
  const missed = { kind: 'recall', correct: false, at: NOW };

  expect(replay([ahead, missed], NOW)).toEqual({
    memory: remember(undefined, missed),
    staleAt: ahead.at,
  });
  expect(replay([ahead, missed], ahead.at)).toMatchObject({
    memory: { reviewedAt: ahead.at },
    staleAt: null,
  });
});

test('an item seen only in the future counts as seen a day ago', () => {
  const { memory } = replay([{ kind: 'recall', correct: true, at: NOW + 365 * DAY }], NOW);
  expect(daysSince(memory, NOW)).toBe(1);
});
