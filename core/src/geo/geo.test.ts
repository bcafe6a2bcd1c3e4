import { existsSync, readFileSync } from 'node:fs';
import { assert, integer, property, record } from 'fast-check';
import geographiclib from 'geographiclib-geodesic';
import { expect, test } from 'vitest';
import {
  distanceNm,
  formatDirection,
  magneticVariation,
  toMagnetic,
  travel,
  trueCourse,
} from './index.ts';

const REFERENCE = '../shared/data/distances.jsonl';
const degrees = (limit: number) =>
  integer({ min: -limit * 1e4, max: limit * 1e4 }).map((n) => n / 1e4);
const positions = record({ lat: degrees(90), lon: degrees(180) });

test.skipIf(!existsSync(REFERENCE))('matches the reference distances and courses', () => {
  const rows = readFileSync(REFERENCE, 'utf8').trim().split('\n');
  expect(rows).not.toHaveLength(0);
  for (const { from, to, ...expected } of rows.map((row) => JSON.parse(row))) {
    const name = `${from.id} to ${to.id}`;
    expect(distanceNm(from, to), name).toBeCloseTo(expected.distanceNm, 3);
    if (expected.initialBearingTrue === null) continue;
    expect(trueCourse(from, to), name).toBeCloseTo(expected.initialBearingTrue, 1);
  }
});

test.each([
  ['the same place', { lat: 51, lon: 0 }, { lat: 51, lon: 0 }, 0],
  ['a degree of the equator', { lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }, 111_319.491],
  ['pole to pole', { lat: 90, lon: 0 }, { lat: -90, lon: 0 }, 20_003_931.459],
  ['antipodes on the equator', { lat: 0, lon: 0 }, { lat: 0, lon: 180 }, 20_003_931.459],
])('measures %s as WGS84 defines it', (_name, from, to, meters) => {
  expect(distanceNm(from, to)).toBeCloseTo(meters / 1852, 3);
});

test('agrees with GeographicLib anywhere, and around the antipode', async () => {
  await assert(
    property(positions, positions, degrees(180), degrees(60), (from, other, course, miss) => {
      const nearAntipode = travel({ lat: -from.lat, lon: from.lon + 180 }, course, miss);
      for (const to of [other, nearAntipode]) {
        const { s12 } = geographiclib.Geodesic.WGS84.Inverse(from.lat, from.lon, to.lat, to.lon);
        expect(distanceNm(from, to)).toBeCloseTo(s12 / 1852, 2);
      }
    }),
    { numRuns: 2000 },
  );
});

test('flying the course for the distance arrives', async () => {
  await assert(
    property(positions, positions, (from, to) => {
      const arrival = travel(from, trueCourse(from, to), distanceNm(from, to));
      expect(distanceNm(arrival, to)).toBeLessThan(0.01);
    }),
  );
});

test('variation is east in California and west in New England', () => {
  const time = Date.UTC(2027, 0, 1);
  expect(Math.round(magneticVariation({ lat: 37.46, lon: -122.12 }, time))).toBe(13);
  expect(magneticVariation({ lat: 41.33, lon: -72.05 }, time)).toBeLessThan(-12);
});

test('east is least and west is best', () => {
  expect(toMagnetic(5, 13)).toBe(352);
  expect(toMagnetic(355, -14)).toBe(9);
});

test.each([
  [0, '360°'],
  [359.6, '360°'],
  [7.4, '007°'],
  [-90, '270°'],
])('writes %d as %s', (direction, text) => {
  expect(formatDirection(direction)).toBe(text);
});
