import { array, assert, integer, property, record, tuple } from 'fast-check';
import { expect, test } from 'vitest';
import { distanceNm, travel } from '../geo/index.ts';
import { axisFor, fitMap, linePath, withoutOverlaps } from './index.ts';

const SIZE = { width: 360, height: 280 };
const anywhere = record({
  lat: integer({ min: -90, max: 90 }),
  lon: integer({ min: -180, max: 180 }),
});
const hop = tuple(integer({ min: 0, max: 359 }), integer({ min: 1, max: 300 }));

test('anywhere on Earth, a flight fits its plot and the scale bar measures it', async () => {
  await assert(
    property(anywhere, array(hop, { minLength: 1 }), (origin, hops) => {
      const others = hops.map(([course, distance]) => travel(origin, course, distance));
      const { project, scaleBar } = fitMap([origin, ...others], SIZE, 20);
      const start = project(origin);

      for (const position of others) {
        const { x, y } = project(position);
        expect(Math.abs(x - 180)).toBeLessThan(160.01);
        expect(Math.abs(y - 140)).toBeLessThan(120.01);
        const measured = (Math.hypot(x - start.x, y - start.y) / scaleBar.length) * scaleBar.nm;
        expect(Math.abs(measured / distanceNm(origin, position) - 1)).toBeLessThan(0.01);
      }
    }),
  );
});

test('north is up and east is right, across the date line too', () => {
  const southWest = { lat: 51, lon: 179 };
  const northEast = { lat: 52, lon: -179 };
  const { project } = fitMap([southWest, northEast], SIZE, 20);
  expect(project(northEast).x).toBeGreaterThan(project(southWest).x);
  expect(project(northEast).y).toBeLessThan(project(southWest).y);
});

test('a single position sits in the middle', () => {
  const ramp = { lat: 41.33, lon: -72.05 };
  expect(fitMap([ramp], SIZE, 20).project(ramp)).toEqual({ x: 180, y: 140 });
});

test('half the globe gets no scale bar', () => {
  const ends = [
    { lat: 0, lon: 0 },
    { lat: 0, lon: 150 },
  ];
  expect(fitMap(ends, SIZE, 20).scaleBar).toBeNull();
});

test('a path drops what cannot be seen and keeps both ends', () => {
  const points = [0, 0.5, 1, 2, 2.1].map((x) => ({ x, y: 0 }));
  expect(linePath(points)).toBe('M0.0 0.0L2.1 0.0');
  expect(linePath([])).toBe('');
});

test('a path keeps a corner and the tip of a spike', () => {
  const points = [
    [0, 0],
    [2, 0],
    [4, 0],
    [4, 2],
    [4, 4],
    [4, 2],
    [4, 0],
  ].map(([x, y]) => ({ x, y }));
  expect(linePath(points)).toBe('M0.0 0.0L4.0 0.0L4.0 4.0L4.0 0.0');
});

test('of two labels that overlap, the first stays', () => {
  const labels = [0, 30, 60].map((x) => ({ x, y: 0 }));
  expect(withoutOverlaps(labels, { width: 40, height: 20 })).toEqual([labels[0], labels[2]]);
});

test.each([
  [[-12, 3450], { min: -12, max: 4000, ticks: [0, 1000, 2000, 3000, 4000] }],
  [[60, 131], { min: 0, max: 150, ticks: [0, 50, 100, 150] }],
  [[0], { min: 0, max: 1, ticks: [0, 1] }],
])('the axis for %j is round', (values, axis) => {
  expect(axisFor(values)).toEqual(axis);
});
