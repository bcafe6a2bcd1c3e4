export { courseBetween, type Course } from './courseBetween.ts';
export { formatDirection, normalizeDegrees } from './directions.ts';
export { distanceNm, travel, trueCourse, type Position } from './geodesic.ts';
export { magneticVariation, toMagnetic } from './magnetic.ts';
