import { expect, test } from 'vitest';
import { convertEntry, readFuelDensity, UNIT_PAIRS } from './index.ts';

const convert = (id, side, text, settings = {}) =>
  convertEntry(UNIT_PAIRS[id], { side, text }, { locale: 'en-US', fuelDensity: 6, ...settings });

// A million of each unit shows every digit of the specified factor.
const examples = [
  ['ft-m', '1000000.00', '304800.00'],
  ['nm-sm', '1000000.00', '1150780.00'],
  ['nm-km', '1000000.00', '1852000.00'],
  ['in-m', '1000000.00', '25400.00'],
  ['lb-kg', '1000000.00', '453592.37'],
  ['gal-l', '10000000.00', '37854117.84'],
  ['impgal-l', '1000000.00', '4546090.00'],
  ['f-c', '212.00', '100.00'],
  ['inhg-hpa', '1000000.00', '33863900.00'],
  ['gal-lb', '24.00', '144.00'],
  ['kt-mph', '1000000.00', '1150780.00'],
];

test('offers the eleven pairs', () => {
  expect(Object.keys(UNIT_PAIRS)).toEqual(examples.map(([id]) => id));
});

test.each(examples)('converts %s both ways', (id, first, second) => {
  expect(convert(id, 'first', first)).toBe(second);
  expect(convert(id, 'second', second)).toBe(first);
});

test('handles temperatures around and below zero', () => {
  expect(convert('f-c', 'first', '-40')).toBe('-40.00');
  expect(convert('f-c', 'first', '31.999')).toBe('0.00');
});

test('reads and writes in the locale', () => {
  expect(convert('inhg-hpa', 'first', '29,92', { locale: 'de-DE' })).toBe('1013,21');
});

test.each(['', '-', '12abc', '29,92'])('leaves the result of %j blank', (text) => {
  expect(convert('inhg-hpa', 'first', text)).toBe('');
});

test('fuel follows a custom density, and is blank without one', () => {
  expect(convert('gal-lb', 'first', '10', { fuelDensity: 6.7 })).toBe('67.00');
  expect(convert('gal-lb', 'first', '10', { fuelDensity: null })).toBe('');
});

test.each(['0', '-6'])('refuses a density of %s', (text) => {
  expect(readFuelDensity(text, 'en-US').kind).toBe('invalid');
});
