export {
  AVGAS_LB_PER_GALLON,
  feetToMeters,
  HPA_PER_INHG,
  METERS_PER_FOOT,
  METERS_PER_NM,
  metersPerSecondToKnots,
  metersToFeet,
  metersToNm,
  RADIANS_PER_DEGREE,
} from './conversions.ts';
export type {
  DegreesMagnetic,
  DegreesTrue,
  Feet,
  Knots,
  Meters,
  NauticalMiles,
} from './quantities.ts';
