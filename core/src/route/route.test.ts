import { array, assert, integer, property, record } from 'fast-check';
import { describe, expect, test } from 'vitest';
import { travel } from '../geo/index.ts';
import { addStops, earnsCrossCountry, measureRoute, moveStop, routeProblem } from './index.ts';

const NOW = Date.UTC(2027, 0, 7);
const KNOWN = new Map(Object.entries({ KPAO: 'KPAO', PAO: 'KPAO', KSQL: 'KSQL', '1C5': '1C5' }));
const add = (codes, line) => addStops(codes, line, (typed) => KNOWN.get(typed));

describe('typing stops', () => {
  test.each(['kpao ksql 1c5', ' KPAO,KSQL,  1C5\n', 'pao-ksql–1c5', 'KPAO → KSQL..1C5'])(
    'reads %j',
    (line) => expect(add([], line)).toEqual({ ok: true, codes: ['KPAO', 'KSQL', '1C5'] }),
  );

  test.each([
    [[], 'kpao zzzz ksql', 'Airport not found: ZZZZ'],
    [[], ' , ', 'Type one or more airport codes.'],
    [['KPAO'], 'pao', 'KPAO follows itself. A leg needs two different airports.'],
    [['1C5'], 'kpao ksql '.repeat(5), 'A route holds at most 10 airports.'],
  ])('after %j, refuses %j', (codes, line, message) => {
    expect(add(codes, line)).toEqual({ ok: false, message });
  });

  test('takes a tenth airport', () => {
    expect(add([], 'kpao ksql '.repeat(5)).codes).toHaveLength(10);
  });
});

test('A–B–A is a route; A and A–A are not', () => {
  expect(routeProblem(['A', 'B', 'A'])).toBeNull();
  expect(routeProblem(['A'])).toMatch(/at least 2/);
  expect(routeProblem(['A', 'A'])).toMatch(/follows itself/);
});

test.each([
  [1, -1, 'BAC'],
  [1, 1, 'ACB'],
  [0, -1, 'ABC'],
  [2, 1, 'ABC'],
])('moving stop %d by %d gives %s', (index, step, order) => {
  expect(moveStop([...'ABC'], index, step).join('')).toBe(order);
});

describe('measuring', () => {
  const origin = { lat: 37.46, lon: -122.12 };

  test('gives each leg its courses, and each stop its distance from the origin', () => {
    const corner = travel(origin, 0, 30);
    const { legs, totalNm } = measureRoute([origin, corner, travel(corner, 90, 30), origin], NOW);

    expect(legs.map((leg) => leg.distanceNm.toFixed(1))).toEqual(['30.0', '30.0', '42.4']);
    expect(legs.map((leg) => leg.fromOriginNm.toFixed(1))).toEqual(['30.0', '42.4', '0.0']);
    expect(legs[1].trueCourse).toBeCloseTo(90);
    expect(Math.round(legs[1].magneticCourse)).toBe(77);
    expect(totalNm).toBeCloseTo(102.43, 1);
  });

  test('sums before rounding', () => {
    expect(measureRoute([origin, travel(origin, 0, 10.04), origin], NOW).totalNm).toBeCloseTo(
      20.08,
    );
  });

  test('the return trip is as long', async () => {
    const stop = record({
      lat: integer({ min: -90, max: 90 }),
      lon: integer({ min: -180, max: 180 }),
    });
    await assert(
      property(array(stop, { minLength: 2, maxLength: 10 }), (stops) => {
        const back = measureRoute(stops.toReversed(), NOW);
        expect(back.totalNm).toBeCloseTo(measureRoute(stops, NOW).totalNm, 3);
      }),
    );
  });
});

test.each([
  [25, 'sport', false],
  [25.01, 'sport', true],
  [50, 'private', false],
  [50.01, 'private', true],
])('a landing at %d NM earns %s cross-country credit: %s', (distance, certificate, earns) => {
  expect(earnsCrossCountry(distance, certificate)).toBe(earns);
});
