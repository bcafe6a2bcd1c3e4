import { assert, boolean, constantFrom, integer, property, string } from 'fast-check';
import { expect, test } from 'vitest';
import { formatNumber } from './formatNumber.ts';
import { readNumber } from './readNumber.ts';

const locales = constantFrom(
  ...'en-US de-DE de-CH fr-FR es-ES pt-BR sv-SE en-IN ar-EG fa-IR he-IL bn-BD ja-JP'.split(' '),
);

test.each([
  ['29.92', 'en-US', 29.92],
  ['1,320', 'en-US', 1320],
  ['1,234,567.5', 'en-US', 1234567.5],
  ['  24 ', 'en-US', 24],
  ['.5', 'en-US', 0.5],
  ['5.', 'en-US', 5],
  ['+7', 'en-US', 7],
  ['090', 'en-US', 90],
  ['-0', 'en-US', 0],
  ['−40', 'en-US', -40],
  ['– 40', 'en-US', -40],
  ['２９．９２', 'ja-JP', 29.92],
  ['29,92', 'de-DE', 29.92],
  ['1.320', 'de-DE', 1320],
  ['1\u202f320,5', 'fr-FR', 1320.5],
  ['1’320.5', 'de-CH', 1320.5],
  ['1,00,000', 'en-IN', 100000],
  ['٢٩٫٩٢', 'ar-EG', 29.92],
])('reads %j in %s', (text, locale, value) => {
  expect(readNumber(text, locale)).toEqual({ kind: 'number', value });
});

test.each([
  ['29,92', 'en-US', 'Use a point for decimals, as in 12.5.'],
  ['0,500', 'en-US', 'Use a point for decimals, as in 12.5.'],
  ['29.92', 'de-DE', 'Use a comma for decimals, as in 12,5.'],
  ['-', 'en-US', 'Enter a number.'],
  ['.', 'en-US', 'Enter a number.'],
  ['Infinity', 'en-US', 'Enter a number.'],
  ['9'.repeat(400), 'en-US', 'That number is too large.'],
  ...['12abc', '1e3', '0x10', '1.2.3', '1 2', '--4', '1/2', '½', '10²'].map((text) => [
    text,
    'en-US',
    'Enter only a number, such as 12.5.',
  ]),
])('refuses %j in %s and says why', (text, locale, message) => {
  expect(readNumber(text, locale)).toEqual({ kind: 'invalid', message });
});

test('a blank field is empty, not zero', () => {
  expect(readNumber(' \u00a0', 'en-US')).toEqual({ kind: 'empty' });
});

test('reads back whatever formatNumber writes', async () => {
  await assert(
    property(integer(), locales, boolean(), (hundredths, locale, grouped) => {
      const value = hundredths / 100;
      const text = formatNumber(value, locale, { decimals: 2, grouped });
      expect(readNumber(text, locale)).toEqual({ kind: 'number', value });
    }),
  );
});

test('no text gives NaN or infinity', async () => {
  const typing = string({ unit: constantFrom(...'0123456789.,- e') });
  await assert(
    property(typing, locales, (text, locale) => {
      const reading = readNumber(text, locale);
      return reading.kind !== 'number' || Number.isFinite(reading.value);
    }),
  );
});

test.each([
  [-0.004, '0.00'],
  [-0, '0.00'],
  [-0.005, '-0.01'],
  [0.6349999999999999, '0.64'],
])('writes %d as %s', (value, text) => {
  expect(formatNumber(value, 'en-US', { decimals: 2 })).toBe(text);
});
