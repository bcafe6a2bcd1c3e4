import { toMagnetic } from '../../geo/index.ts';
import type { CourseLeg } from './planFlight.ts';

/** 14 CFR 91.159(a): odd thousands plus 500 ft on a magnetic course below 180°, otherwise even. */
export function suitsCourse(altitudeFt: number, { trueCourse, variation }: CourseLeg): boolean {
  return altitudeFt % 2000 === (toMagnetic(trueCourse, variation) < 180 ? 1500 : 500);
}
