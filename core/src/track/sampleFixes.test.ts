import { array, assert, constantFrom, double, integer, nat, property, record } from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DAY } from '../time/index.ts';
import { currentFix, groundTrack, progressOf, sampleFixes, timeEnRoute } from './index.ts';
import { fixAt, TAKEOFF } from './testing/fixAt.ts';

const START = progressOf(TAKEOFF, []);

/** Hands the fixes over one at a time, as a receiver does. */
function fly(fixes) {
  let progress = START;
  const points = fixes.flatMap((fix) => {
    const sampled = sampleFixes(progress, [fix], TAKEOFF + DAY);
    progress = sampled.progress;
    return sampled.points;
  });
  const seconds = points.map(({ t }) => (t - TAKEOFF) / 1000);
  return { progress, points, seconds, meters: progress.distanceNm * 1852 };
}

const steady = (metersPerSecond, length, changes) =>
  Array.from({ length }, (_, second) => fixAt(second, second * metersPerSecond, changes));

describe('sampling', () => {
  test('keeps a point every 5 s when slow', () => {
    expect(fly(steady(4, 12)).seconds).toEqual([0, 5, 10]);
  });

  test('keeps a point every 100 m when fast', () => {
    expect(fly(steady(51, 7)).seconds).toEqual([0, 2, 4, 6]);
  });

  test('keeps an accuracy of exactly 100 m, and nothing worse or broken', () => {
    const faults = [
      { accuracyM: 100.1 },
      { accuracyM: NaN },
      { lat: NaN },
      { lon: 181 },
      { t: NaN },
    ];
    const fixes = faults.map((fault, index) => fixAt(index * 10, 0, fault));
    expect(fly([...fixes, fixAt(60, 0, { accuracyM: 100 })]).seconds).toEqual([60]);
  });

  test('measures a flight whose receiver reports no speed', () => {
    expect(fly(steady(51, 61, { gsKt: null })).meters).toBeCloseTo(3060, 0);
  });

  test('counts a gap as the straight line across it', () => {
    expect(fly([fixAt(0, 0), fixAt(300, 15_000)]).meters).toBeCloseTo(15_000, 0);
  });

  test('the stored points alone give the same distance', () => {
    const { progress, points } = fly(steady(47, 300));
    expect(progressOf(TAKEOFF, points).distanceNm).toBe(progress.distanceNm);
  });
});

test('jitter while parked adds no distance', async () => {
  const jitter = record({
    accuracyM: integer({ min: 3, max: 100 }),
    sigmas: double({ min: -2.9, max: 2.9, noNaN: true }),
    gsKt: constantFrom(null, 0, 0.4, 1.9),
  });
  await assert(
    property(array(jitter, { minLength: 60 }), (noise) => {
      const fixes = noise.map(({ sigmas, ...fix }, i) => fixAt(i + 1, sigmas * fix.accuracyM, fix));
      const { meters, points } = fly([fixAt(0, 0), ...fixes]);
      expect(meters).toBe(0);
      expect(points).toHaveLength(1 + Math.floor(noise.length / 5));
    }),
  );
});

describe('disorder', () => {
  const flight = steady(40, 100);

  test('late and repeated fixes change nothing', async () => {
    await assert(
      property(array(nat(), { minLength: flight.length }), (picks) => {
        const noisy = flight.flatMap((fix, i) => [fix, flight[picks[i] % (i + 1)]]);
        expect(fly(noisy)).toEqual(fly(flight));
      }),
    );
  });

  test('a batch is put in order', () => {
    const { points } = sampleFixes(START, flight.toReversed(), TAKEOFF + DAY);
    expect(points).toEqual(fly(flight).points);
  });

  test('a position remembered from before the start is ignored', () => {
    expect(fly([fixAt(-600, -9000), ...flight])).toEqual(fly(flight));
  });

  test('a fix dated in the future does not block the rest', () => {
    const { progress } = sampleFixes(START, [fixAt(9999, 0)], TAKEOFF);
    expect(sampleFixes(progress, [fixAt(5, 200)], TAKEOFF + 5000).points).toHaveLength(1);
  });
});

describe('instruments', () => {
  test('a fix is shown for 8 s', () => {
    const { progress } = fly([fixAt(0, 0)]);
    expect(currentFix(progress, TAKEOFF + 8000)).toEqual(fixAt(0, 0));
    expect(currentFix(progress, TAKEOFF + 8001)).toBeNull();
  });

  test('track is true and magnetic, and unknown while parked', () => {
    expect(groundTrack(fixAt(0, 0))).toEqual({ true: 0, magnetic: expect.closeTo(347.3, 0) });
    expect(groundTrack(fixAt(0, 0, { gsKt: 0.3 }))).toBeNull();
    expect(groundTrack(fixAt(0, 0, { courseDeg: null }))).toBeNull();
  });

  test('time en route needs flying speed', () => {
    expect(timeEnRoute(fixAt(0, 0, { gsKt: 90 }), 45)).toBe(30 * 60_000);
    expect(timeEnRoute(fixAt(0, 0, { gsKt: 8 }), 45)).toBeNull();
  });
});
