import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { seededRandom, shuffle } from './index.ts';

test('a shuffle keeps every item, and repeats with its seed', async () => {
  await fc.assert(
    fc.property(fc.array(fc.nat()), fc.integer(), (items, seed) => {
      const shuffled = shuffle(items, seededRandom(seed));
      expect(shuffled.toSorted()).toEqual(items.toSorted());
      expect(shuffle(items, seededRandom(seed))).toEqual(shuffled);
    }),
  );
});

test('every order is about equally likely', () => {
  const random = seededRandom(1);
  const orders = Object.groupBy(
    Array.from({ length: 6000 }, () => shuffle([1, 2, 3], random).join()),
    String,
  );
  expect(Object.keys(orders)).toHaveLength(6);
  for (const { length } of Object.values(orders)) expect(Math.abs(length - 1000)).toBeLessThan(100);
});
