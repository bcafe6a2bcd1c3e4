import { globSync, readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { assertClean } from './assertClean.ts';

test.each([
  'Cockpit layout, and cockpits in general',
  'Open the drain cock, then retard the throttle. It will weathercock.',
  'Useful load is 455 lb at 7175 ft, for $55',
  'From 4S5 to A55 by way of Dickinson and Cumming',
  '3SM FU under towering cumulus',
  'Dick Rutan watched the TIT on a Wankel',
  'SCAT hose on the heater assy, analog gauges, Hooker harness',
])('lets through: %s', (text) => {
  expect(() => assertClean({ text })).not.toThrow();
});

test.each([
  ['Get out of my cockpit, you cock', 'cock'],
  ['What a retard', 'retard'],
  ['sh1t happens', 'sh1t'],
  ['5hit happens', '5hit'],
  ['FUUUCK', 'FUUUCK'],
  ['Bitch', 'Bitch'],
])('refuses and quotes: %s', (text, word) => {
  expect(() => assertClean({ text })).toThrow(`“${word}”`);
});

test('a member can quote any of the study content', () => {
  const files = globSync('content/{aircraft,oral}/**/*.json');
  const lines = files.flatMap((file) => readFileSync(file, 'utf8').split('\n'));
  expect(lines.length).toBeGreaterThan(1000);
  for (const text of lines) expect(() => assertClean({ text }), text).not.toThrow();
});
