import { expect, test } from 'vitest';

import { formatElapsed, formatZulu, HOUR, SECOND } from './index.ts';

test('Zulu time ignores the offset that a time was given in', () => {
  expect(formatZulu(new Date('2027-01-07T09:00:00-05:00'), 'HH:mm:ss')).toBe('14:00:00Z');
});

test.each([
  [-1, '0:00'],
  [7.9 * SECOND, '0:07'],
  [HOUR - 1, '59:59'],
  [25 * HOUR + 63 * SECOND, '25:01:03'],
])('%d ms reads %s on a stopwatch', (elapsed, text) => {
  expect(formatElapsed(elapsed)).toBe(text);
});
