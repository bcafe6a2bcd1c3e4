import { existsSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';

import { equipmentSchema } from '../core/src/oral/equipmentSchema.ts';
import { checklistSchema } from '../core/src/oral/examDay/checklistSchema.ts';
import { loadingSchema, performanceSchema } from '../core/src/trip/aircraftSchemas.ts';
import equipment from './aircraft/cessna-162/equipment.json' with { type: 'json' };
import loading from './aircraft/cessna-162/loading.json' with { type: 'json' };
import performance from './aircraft/cessna-162/performance.json' with { type: 'json' };
import checklist from './examDay.json' with { type: 'json' };

const rises = (values: number[]) => values.every((value, i) => i === 0 || value > values[i - 1]);

test.each([
  ['loading', loadingSchema, loading],
  ['performance', performanceSchema, performance],
  ['equipment', equipmentSchema, equipment],
  ['the exam-day checklist', checklistSchema, checklist],
])('%s fits its schema', (_name, schema, content) => {
  expect(schema.safeParse(content).error).toBeUndefined();
});

test('checklist items have their own ids', () => {
  const ids = checklist.flatMap(({ items }) => items.map(({ id }) => id));
  expect(new Set(ids).size).toBe(ids.length);
});

// Using a table's lowest row or column for anything below it is safe only while this holds.
test.each(['takeoff', 'landing'])('%s distances grow with altitude and with heat', (operation) => {
  const { rows, temperaturesC } = performance[operation];
  for (const distance of ['rollFt', 'totalFt']) {
    expect(rows.every((row) => rises(row[distance]))).toBe(true);
    expect(temperaturesC.every((_, i) => rises(rows.map((row) => row[distance][i])))).toBe(true);
  }
});

const facts = new URL('../../shared/facts/', import.meta.url);

describe.skipIf(!existsSync(facts))('against the transcription', () => {
  const read = (name: string) => readFileSync(new URL(name, facts), 'utf8');
  const row = (...cells: unknown[]) => `| ${cells.join(' | ')} |`;

  test('every performance cell matches', () => {
    const sheet = read('loading-and-performance.md');
    for (const { altitudeFt, rollFt, totalFt } of [
      ...performance.takeoff.rows,
      ...performance.landing.rows,
    ]) {
      expect(sheet).toContain(
        row(altitudeFt, ...rollFt.map((roll, i) => `${roll} / ${totalFt[i]}`)),
      );
    }
    for (const { altitudeFt, minutes, gal, nm } of performance.climb.rows) {
      expect(sheet).toMatch(
        new RegExp(
          `^\\| ${altitudeFt} \\| \\d+ \\| ${minutes} \\| ${gal.toFixed(1)} \\| ${nm} \\|$`,
          'm',
        ),
      );
    }
    for (const { altitudeFt, settings } of performance.cruise.rows) {
      for (const { rpm, power, ktas, gph } of settings) {
        const cells = power.map((percent, i) =>
          percent === null ? 'blank' : `${percent} / ${ktas[i]} / ${gph[i].toFixed(1)}`,
        );
        expect(sheet).toContain(row(altitudeFt, rpm, ...cells));
      }
    }
  });
});
