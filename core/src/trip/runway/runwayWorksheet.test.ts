import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { aircraft } from '../testing/sampleTrip.ts';
import { runwayDistance } from './runwayDistance.ts';
import { runwayWorksheet } from './runwayWorksheet.ts';

// Each expected figure is the handbook's, or is worked in its comment from the handbook's cells.
const calm = {
  elevationFt: 0,
  altimeterInHg: 29.92,
  tempC: 20,
  wind: { windDir: 360, windKt: 0 },
  heading: 360,
  lengthFt: 3000,
  paved: true,
  flapsUp: false,
};

const work = (changes: object, operation = 'takeoff') =>
  runwayWorksheet(aircraft, operation, { ...calm, ...changes });
const feet = ({ figures }) =>
  figures.slice(0, 2).map(({ text }) => Number(text.replace(/\D/g, '')));
const findings = ({ findings: all }) => all.map(({ text }) => text).join('\n');

describe('takeoff', () => {
  test.each([
    ['the handbook’s headline figure', { tempC: 15 }, [640, 1138]],
    ['the table’s last cell', { elevationFt: 8000, tempC: 40 }, [1675, 2810]],
    // The mean of 795, 860, 875 and 945 is 868.75; of 1,395, 1,495, 1,525 and 1,635 it is 1,512.5.
    ['between four cells', { elevationFt: 2500, tempC: 25 }, [869, 1513]],
    [
      'at pressure altitude, not elevation',
      { elevationFt: 500, altimeterInHg: 29.42 },
      [725, 1280],
    ],
    // 665 and 1,175, less 20%.
    ['a headwind', { wind: { windDir: 360, windKt: 14 } }, [532, 940]],
    // 14 × cos 60° = 7 kt: less 10%.
    ['only the part along the runway', { wind: { windDir: 60, windKt: 14 } }, [599, 1058]],
    ['no credit for gusts', { wind: { windDir: 360, windKt: 14, gustKt: 21 } }, [532, 940]],
    // Plus 20%.
    ['a tailwind', { wind: { windDir: 180, windKt: 3 } }, [798, 1410]],
    // Plus 40%.
    ['a tailwind at its gusts', { wind: { windDir: 180, windKt: 3, gustKt: 6 } }, [931, 1645]],
    ['a variable wind as a tailwind', { wind: { windDir: null, windKt: 3 } }, [798, 1410]],
    ['a direct crosswind as no wind', { wind: { windDir: 270, windKt: 10 } }, [665, 1175]],
    // 22 kt: less 31%.
    [
      'no more headwind than the handbook recommends',
      { wind: { windDir: 360, windKt: 70 } },
      [459, 811],
    ],
  ])('%s', (_name, changes, expected) => {
    expect(feet(work(changes))).toEqual(expected);
  });
});

test('landing, and landing with flaps up', () => {
  // Halfway from 765 / 1,490 to 795 / 1,525, then 20% more.
  const conditions = { elevationFt: 4500, tempC: 10 };
  expect(feet(work(conditions, 'landing'))).toEqual([780, 1508]);
  expect(feet(work({ ...conditions, flapsUp: true }, 'landing'))).toEqual([936, 1810]);
});

test('below the table, its edge is used and named', () => {
  const sheet = work({ altimeterInHg: 30.42, tempC: -15 });
  expect(feet(sheet)).toEqual([570, 1025]);
  expect(findings(sheet)).toMatch(/its 0 ft row is used\n.*its 0 °C column is used/);
});

test.each([
  [{ elevationFt: 8001 }, 'the table ends at 8,000 ft'],
  [{ elevationFt: 7900, altimeterInHg: 29.8 }, 'Pressure altitude is 8,020 ft'],
  [{ tempC: 40.1 }, 'the table ends at 40 °C'],
  [{ wind: { windDir: 180, windKt: 11 } }, 'correction ends at 10 kt'],
])('above the table there is no figure: %o', (changes, reason) => {
  const sheet = work(changes);
  expect(sheet).toMatchObject({ verdict: { standing: 'bad' }, figures: [] });
  expect(findings(sheet)).toContain(reason);
});

test.each([
  [{ lengthFt: 1175 }, 'good'],
  [{ lengthFt: 1174 }, 'bad'],
  [{ paved: false }, 'caution'],
  [{ wind: { windDir: 90, windKt: 12 } }, 'good'],
  [{ wind: { windDir: 90, windKt: 8, gustKt: 13 } }, 'caution'],
  [{ wind: { windDir: 360, windKt: 23 } }, 'caution'],
])('the verdict for %o is %s', (changes, standing) => {
  expect(work(changes).verdict.standing).toBe(standing);
});

test('higher, hotter or less headwind is never shorter', async () => {
  const range = (min: number, max: number) =>
    fc
      .tuple(fc.integer({ min, max }), fc.integer({ min, max }))
      .map((pair) => pair.sort((a, b) => a - b));
  await fc.assert(
    fc.property(
      fc.constantFrom('takeoff', 'landing'),
      range(-1000, 8000),
      range(-20, 40),
      range(-30, 10),
      (operation, heights, heats, tailwinds) => {
        const [easy, hard] = [0, 1].map((i) =>
          runwayDistance(aircraft.performance, operation, {
            pressureFt: heights[i],
            tempC: heats[i],
            headwindKt: -tailwinds[i],
            flapsUp: false,
          }),
        );
        expect(hard.rollFt).toBeGreaterThanOrEqual(easy.rollFt);
        expect(hard.totalFt).toBeGreaterThanOrEqual(easy.totalFt);
      },
    ),
  );
});
