import { setImmediate as nextTurn } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { createTurnstile } from './createTurnstile.ts';

test('jobs start in order, two at a time, and one that fails gives up its place', async () => {
  const inTurn = createTurnstile(2);
  const started = [];
  let running = 0;
  let most = 0;
  const job = (n) => async () => {
    started.push(n);
    most = Math.max(most, ++running);
    await nextTurn();
    running--;
    if (n < 2) throw new Error('Failed');
  };

  await Promise.allSettled([0, 1, 2, 3, 4].map((n) => inTurn(job(n))));
  await inTurn(job(5));
  expect({ started, most }).toEqual({ started: [0, 1, 2, 3, 4, 5], most: 2 });
});
