import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { aircraft } from '../testing/sampleTrip.ts';
import { loadingWorksheet } from './loadingWorksheet.ts';
import { mostFuel } from './mostFuel.ts';
import { sampleAirplane } from './sampleAirplane.ts';
import { breaksLimit, weighLoad } from './weighLoad.ts';

// Each expected figure is worked in its comment, from the handbook's arms and limits.
const load = {
  ...sampleAirplane(aircraft),
  pilotLb: 170,
  passengerLb: 170,
  baggageLb: 20,
  fuelGal: 20,
  burnGal: 10,
};

const faults = (changes: object) =>
  loadingWorksheet(aircraft, { ...load, ...changes })
    .findings.filter(({ standing }) => standing !== 'good')
    .map(({ text }) => text);

test('ramp, takeoff and landing', () => {
  const { ramp, takeoff, landing } = weighLoad(aircraft, load);
  // 110,100 + 48,280 + 17,191 + 3,450, and a forward limit of 132.06 + 2.4 × 264 / 270.
  expect(ramp).toMatchObject({
    weightLb: 1314,
    momentLbIn: 179_021,
    armIn: 136.24,
    forwardIn: 134.41,
    aftIn: 136.86,
  });
  // Less 3.6 lb and 516 lb-in, then 60 lb and 8,596 lb-in.
  expect(takeoff).toMatchObject({ weightLb: 1310.4, momentLbIn: 178_505, armIn: 136.22 });
  expect(landing).toMatchObject({ weightLb: 1250.4, momentLbIn: 169_909, armIn: 135.88 });
});

test('the sample airplane is labelled, even when its figures were typed in', () => {
  expect(loadingWorksheet(aircraft, load).verdict.text).toBe('Within limits (sample airplane)');
  expect(loadingWorksheet(aircraft, { ...load, emptyWeightLb: 835 }).verdict.text).toBe(
    'Within limits',
  );
});

describe('every limit is checked', () => {
  test('a takeoff at exactly the limit is allowed', () => {
    expect(faults({ pilotLb: 179.6 })).toEqual([]);
  });

  test.each([
    [
      'takeoff weight',
      { pilotLb: 180 },
      ['Takeoff weight 1,320.4 lb is 0.4 lb over the 1,320 lb limit'],
    ],
    ['ramp weight', { pilotLb: 181 }, [/^Ramp weight 1,325 lb is 1 lb over/, /^Takeoff weight/]],
    [
      'landing weight',
      { pilotLb: 190, burnGal: 1 },
      [/^Ramp/, /^Takeoff/, /^Landing weight 1,324.4 lb is 4.4 lb over/],
    ],
    [
      'baggage',
      { passengerLb: 100, baggageLb: 51 },
      ['Baggage 51 lb is 1 lb over the 50 lb limit'],
    ],
    [
      'empty weight',
      { emptyWeightLb: 895, emptyMomentLbIn: 118_100, passengerLb: 0 },
      [/^Empty weight 895 lb is 1 lb over/],
    ],
    [
      'takeoff fuel',
      { fuelGal: 6.5, burnGal: 2 },
      ['Takeoff fuel 5.9 gal is under the 6 gal minimum'],
    ],
    // 180,421 ÷ 1,314 = 137.31 on the ramp, and 171,309 ÷ 1,250.4 = 137.00 on landing.
    [
      'aft CG',
      { emptyMomentLbIn: 111_500 },
      [/^Ramp CG 137.31 in is behind/, /^Takeoff CG/, /^Landing CG/],
    ],
    // 175,921 ÷ 1,314 = 133.88 against 134.41.
    [
      'forward CG',
      { emptyMomentLbIn: 107_000 },
      [/^Ramp CG 133.88 in is ahead of the 134.41/, /^Takeoff CG/, /^Landing CG/],
    ],
  ])('%s', (_limit, changes, expected) => {
    expect(faults(changes)).toEqual(expected.map((text) => expect.stringMatching(text)));
  });

  test('a CG a hair out never prints as the limit', () => {
    // 179,836 ÷ 1,314 = 136.8615.
    expect(faults({ emptyMomentLbIn: 110_915 })).toEqual([
      'Ramp CG 136.87 in is behind the 136.86 in aft limit',
    ]);
  });

  test('below the envelope’s lightest corner, no forward limit is assumed', () => {
    // Lands at 834 + 150 + 26.4 = 1,010.4 lb.
    const solo = { ...load, pilotLb: 150, passengerLb: 0, baggageLb: 0, fuelGal: 15 };
    expect(loadingWorksheet(aircraft, solo).verdict).toMatchObject({ standing: 'caution' });
    expect(faults(solo)).toEqual([expect.stringContaining('no forward limit below 1,050 lb')]);
  });
});

describe('the most fuel', () => {
  test.each([
    // (1,323.6 − 1,194) ÷ 6
    ['by weight', {}, 21.6],
    // (1,323.6 − 1,229) ÷ 6 = 15.77
    ['is rounded down', { pilotLb: 205 }, 15.7],
    ['stops at full tanks', { passengerLb: 100 }, 24],
    // (1,323.6 − 1,294) ÷ 6 = 4.9
    ['is none when too little for a takeoff would fit', { pilotLb: 220, passengerLb: 220 }, null],
    // 161,225 + 143.26 w ≤ 136.86 (1,184 + w) holds up to 127.7 lb, or 21.28 gal.
    ['by CG', { emptyMomentLbIn: 110_000, pilotLb: 150, passengerLb: 150, baggageLb: 50 }, 21.2],
  ])('%s', (_name, changes, gal) => {
    expect(mostFuel(aircraft, { ...load, ...changes }).gal).toBe(gal);
  });

  test('is within limits, and a tenth more is not', async () => {
    const loads = fc.record({
      emptyMomentLbIn: fc.integer({ min: 107_000, max: 112_000 }),
      pilotLb: fc.integer({ min: 100, max: 260 }),
      passengerLb: fc.integer({ min: 0, max: 260 }),
      baggageLb: fc.integer({ min: 0, max: 50 }),
    });
    await fc.assert(
      fc.property(loads, (changes) => {
        const { gal } = mostFuel(aircraft, { ...load, ...changes });
        fc.pre(gal !== null);
        const breaks = (fuelGal: number) => {
          const { ramp, takeoff } = weighLoad(aircraft, { ...load, ...changes, fuelGal });
          return breaksLimit(ramp) || breaksLimit(takeoff);
        };
        expect(breaks(gal)).toBe(false);
        expect(gal === 24 || breaks(gal + 0.1)).toBe(true);
      }),
    );
  });
});
