import { describe, expect, test } from 'vitest';
import { aircraft, leg } from '../testing/sampleTrip.ts';
import { cruiseAt } from './cruiseAt.ts';
import { navLogWorksheet } from './navLogWorksheet.ts';
import { planFlight } from './planFlight.ts';
import { windTriangle } from './windTriangle.ts';

// Each expected figure is the handbook's, or is worked in its comment from the handbook's cells.

describe('cruise', () => {
  const cruise = (altitudeFt: number, rpm: number, tempC: number) =>
    cruiseAt(aircraft.performance.cruise, { altitudeFt, rpm, tempC });

  test('the handbook’s sample problem', () => {
    expect(cruise(6000, 2750, 23)).toMatchObject({ power: 64, ktas: 108, gph: 6 });
  });

  test('between rows and settings, rounded against the pilot', () => {
    // The means of 59, 47, 55, 45; of 100, 89, 99, 88; and of 5.5, 4.5, 5.2, 4.3 (4.875).
    expect(cruise(5000, 2450, 5)).toMatchObject({ power: 52, ktas: 94, gph: 4.9 });
  });

  test('between rows that list different settings', () => {
    // 52 / 97 / 5.0 at 8,000 ft, and 50 / 96 / 4.8 at 10,000 ft.
    expect(cruise(9000, 2550, -3)).toMatchObject({ power: 51, ktas: 96, gph: 4.9 });
  });

  test('below the table, its edge is used and named', () => {
    expect(cruise(1000, 2550, -20)).toMatchObject({
      ktas: 102,
      gph: 6.3,
      cautions: [
        expect.stringContaining('2,000 ft row'),
        expect.stringContaining('20 °C below standard'),
      ],
    });
  });

  test.each([
    [12_500, 2450, -10, 'ends at 12,000 ft'],
    [4000, 2450, 28, '21 °C above standard'],
    [
      9000,
      2700,
      -3,
      'At 10,000 ft and this temperature, the cruise table runs from 2250 to 2650 RPM',
    ],
    [4000, 2100, 7, 'from 2150 to 2750 RPM'],
    [2000, 2600, 0, 'from 2150 to 2550 RPM'],
    [2000, 2750, 11, '84% power'],
  ])('no figure at %i ft, %i RPM and %i °C', (altitudeFt, rpm, tempC, reason) => {
    expect(cruise(altitudeFt, rpm, tempC)).toEqual({
      kind: 'offTable',
      reason: expect.stringContaining(reason),
    });
  });
});

test.each([
  // 28.3 kt each way: arcsin(28.3 / 120) = 13.6° left, and 116.6 − 28.3 = 88.3 kt.
  [90, 120, 45, 40, { correction: -14, groundKt: 88 }],
  // A 3-4-5 triangle.
  [360, 100, 90, 60, { correction: 37, groundKt: 80 }],
  [180, 100, 360, 20, { correction: 0, groundKt: 120 }],
])('course %i at %i kt in a wind of %i at %i', (course, ktas, windDir, windKt, expected) => {
  expect(windTriangle(course, ktas, { windDir, windKt })).toMatchObject(expected);
});

describe('a log', () => {
  // 100 KTAS and 5.5 gal/h. The climb from sea level takes 5 min, 0.8 gal and 6 NM.
  const flight = {
    legs: [
      leg('A', 'B', { distanceNm: 84.3, variation: 13 }),
      leg('B', 'A', { trueCourse: 270, variation: -5 }),
    ],
    altitudeFt: 4000,
    rpm: 2550,
    tempC: 7,
    windDir: 90,
    windKt: 20,
    night: false,
    landsAtEachStop: false,
    fuelGal: 24,
  };
  const plan = (changes = {}) => planFlight(aircraft, { ...flight, ...changes });
  const sheet = (changes = {}) =>
    navLogWorksheet(aircraft, { ...flight, ...changes }, plan(changes));
  const findings = (changes = {}) =>
    sheet(changes)
      .findings.map(({ text }) => text)
      .join('\n');

  test('heading, ground speed, time and fuel for each leg', () => {
    expect(plan()).toMatchObject({
      legs: [
        // The climb covers 6 − 20 × 5 / 60 = 4.3 NM, which leaves an hour at 80 kt: 0.6 + 0.8 + 5.5.
        { magneticHeading: 77, groundKt: 80, minutes: 65, gal: 6.9 },
        // 60 NM at 120 kt burns 2.75 gal.
        { magneticHeading: 275, groundKt: 120, minutes: 30, gal: 2.8 },
      ],
      minutes: 95,
      tripGal: 9.7,
      burnGal: 9.1,
    });
  });

  test('the day and night reserves', () => {
    expect(plan()).toMatchObject({ reserveGal: 2.8, requiredGal: 12.5 });
    // 0.75 × 5.5 = 4.125
    expect(plan({ night: true })).toMatchObject({ reserveGal: 4.2, requiredGal: 13.9 });
    expect(sheet({ fuelGal: 12.5 }).verdict.standing).toBe('good');
    expect(sheet({ fuelGal: 12.4 }).verdict.standing).toBe('bad');
  });

  test('a landing on the way adds a takeoff and a climb', () => {
    // 60 − 7.6 NM at 120 kt is 27 min and 2.5 gal.
    expect(plan({ landsAtEachStop: true }).legs[1]).toMatchObject({ minutes: 32, gal: 3.9 });
  });

  test('each takeoff needs the handbook’s least fuel', () => {
    const legs = [flight.legs[0], leg('B', 'C', { distanceNm: 8 })];
    expect(findings({ legs, landsAtEachStop: true, fuelGal: 13 })).toMatch(
      /covers the trip.*\nRefuel at B/,
    );
  });

  test('cautions about the altitude', () => {
    expect(findings({ altitudeFt: 5500 })).toContain(
      '\nB to A: 5,500 ft is not a VFR cruising altitude',
    );
    expect(findings({ altitudeFt: 3000 })).not.toContain('cruising altitude');
    expect(findings({ altitudeFt: 10_500 })).toContain('A sport pilot');
    expect(findings({ legs: [leg('A', 'B', { distanceNm: 3 })] })).toContain(
      'too short to reach 4,000 ft',
    );
  });

  test('a wind that the airplane cannot beat gives no figure', () => {
    expect(sheet({ rpm: 2350, windKt: 95 })).toMatchObject({
      verdict: { standing: 'bad' },
      figures: [],
    });
  });
});
