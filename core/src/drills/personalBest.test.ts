import { expect, test } from 'vitest';

import { personalBest } from './personalBest.ts';

const run = (durationMs: number, errors = 0) => ({ durationMs, errors });

test.each([
  ['a first clean run', [], run(9), 9, true],
  ['a faster clean run', [run(9), run(2, 1)], run(7), 7, true],
  ['an equal run', [run(9)], run(9), 9, false],
  ['a faster run with an error', [run(9)], run(3, 1), 9, false],
  ['no clean run yet', [run(4, 2)], run(3, 1), null, false],
])('%s', (_, earlier, latest, durationMs, isNew) => {
  expect(personalBest(earlier, latest)).toEqual({ durationMs, isNew });
});
