import type { DegreesMagnetic, DegreesTrue, NauticalMiles } from '../units/index.ts';
import { distanceNm, trueCourse, type Position } from './geodesic.ts';
import { magneticVariation, toMagnetic } from './magnetic.ts';

/** The direct way to somewhere. Directions and variation are those at its start. */
export interface Course {
  distanceNm: NauticalMiles;
  trueCourse: DegreesTrue;
  variation: number;
  magneticCourse: DegreesMagnetic;
}

export function courseBetween(from: Position, to: Position, time: number): Course {
  const course = trueCourse(from, to);
  const variation = magneticVariation(from, time);
  return {
    distanceNm: distanceNm(from, to),
    trueCourse: course,
    variation,
    magneticCourse: toMagnetic(course, variation),
  };
}
