import { expect, test } from 'vitest';
import { vfrMinimums } from './vfrMinimums.ts';

test.each([
  ['B', 11_000, 5000, false, 3, 0],
  ['C', 3000, 2000, true, 3, 500],
  ['D', 2000, 1000, false, 3, 500],
  ['E', 9999, 5000, false, 3, 500],
  ['E', 10_000, 1000, false, 5, 1000],
  ['G', 11_000, 1200, false, 1, 0],
  ['G', 2000, 1200, true, 3, 500],
  ['G', 5000, 1201, false, 1, 500],
  ['G', 5000, 1201, true, 3, 500],
  ['G', 10_000, 1201, false, 5, 1000],
])(
  'Class %s at %i MSL and %i AGL, night %s',
  (airspace, altitudeFt, aboveGroundFt, night, visibilitySm, belowCloudFt) => {
    expect(vfrMinimums({ airspace, altitudeFt, aboveGroundFt, night })).toEqual({
      visibilitySm,
      belowCloudFt,
    });
  },
);
