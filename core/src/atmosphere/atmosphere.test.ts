import { assert, integer, property } from 'fast-check';
import { expect, test } from 'vitest';
import { densityAltitudeFt, pressureAltitudeFt, windOnRunway } from './index.ts';

const degrees = integer({ min: 0, max: 360 });

test('a wind 30° off the nose is half crosswind, gusts included', () => {
  const wind = windOnRunway({ windDir: 10, windKt: 20, gustKt: 30 }, 340);
  expect(wind.headwindKt).toBeCloseTo(17.32);
  expect(wind.crosswindKt).toBeCloseTo(10);
  expect(wind.peakCrosswindKt).toBeCloseTo(15);
  expect(wind).toMatchObject({ crosswindFrom: 'right', worstCase: false });
});

test('the far end has the same wind from behind and from the other side', () => {
  const wind = windOnRunway({ windDir: 10, windKt: 20 }, 160);
  expect(wind.headwindKt).toBeCloseTo(-17.32);
  expect(wind.crosswindFrom).toBe('left');
});

test('a variable wind counts as all crosswind and all tailwind', () => {
  expect(windOnRunway({ windDir: null, windKt: 6, gustKt: 15 }, 123)).toMatchObject({
    headwindKt: -6,
    crosswindKt: 6,
    peakCrosswindKt: 15,
    crosswindFrom: 'either',
    worstCase: true,
  });
});

test('a swinging wind gives the worst of every direction in its arc', async () => {
  await assert(
    property(degrees, integer({ min: 1, max: 359 }), degrees, (from, width, heading) => {
      const each = Array.from({ length: width + 1 }, (_, step) =>
        windOnRunway({ windDir: from + step, windKt: 20 }, heading),
      );
      const windRange = [from, (from + width) % 360];
      const worst = windOnRunway({ windDir: from, windKt: 20, windRange }, heading);
      expect(worst.crosswindKt).toBeCloseTo(Math.max(...each.map((one) => one.crosswindKt)));
      expect(worst.headwindKt).toBeCloseTo(Math.min(...each.map((one) => one.headwindKt)));
    }),
  );
});

test('low pressure raises the pressure altitude', () => {
  expect(pressureAltitudeFt({ elevationFt: 5000, altimeterInHg: 29.92 })).toBe(5000);
  expect(pressureAltitudeFt({ elevationFt: 5000, altimeterInHg: 29.42 })).toBeCloseTo(5500);
});

test.each([
  [0, 15, 0],
  [10_000, -4.812, 10_000],
  // Air at 843.1 hPa and 30 °C weighs 0.969 kg/m³, as standard air does at 7,800 ft.
  [5000, 30, 7800],
])('at %d ft and %d °C the density altitude is %d ft', (pressure, tempC, density) => {
  expect(densityAltitudeFt({ pressureAltitudeFt: pressure, tempC })).toBeCloseTo(density, -1);
});
