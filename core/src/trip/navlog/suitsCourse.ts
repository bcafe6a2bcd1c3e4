import { normalizeDegrees, toMagnetic } from '../../geo/index.ts';
import { round } from '../../worksheet/index.ts';
import type { CourseLeg } from './planFlight.ts';

/** 14 CFR 91.159(a): odd thousands plus 500 ft on a magnetic course below 180°, otherwise even. */
export function suitsCourse(altitudeFt: number, { trueCourse, variation }: CourseLeg): boolean {
  // The rule speaks in whole degrees, as the course is shown: 179.6° is 180°.
  const course = normalizeDegrees(round(toMagnetic(trueCourse, variation)));
  return altitudeFt % 2000 === (course < 180 ? 1500 : 500);
}
