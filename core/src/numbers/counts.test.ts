import { assert, nat, property } from 'fast-check';
import { expect, test } from 'vitest';

import { countOf, formatCount } from './counts.ts';

test('a count is written as Intl would', async () => {
  await assert(property(nat(), (count) => formatCount(count) === count.toLocaleString('en-US')));
});

test('only one is singular', () => {
  expect([0, 1, 1000].map((count) => countOf(count, 'card'))).toEqual([
    '0 cards',
    '1 card',
    '1,000 cards',
  ]);
});
