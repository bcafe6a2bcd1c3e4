import type { Feet, Knots, Meters, NauticalMiles } from './quantities.ts';

export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_NM = 1852;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const HPA_PER_INHG = 33.8639;
export const AVGAS_LB_PER_GALLON = 6;

export function metersToFeet(meters: number): Feet {
  return (meters / METERS_PER_FOOT) as Feet;
}

export function feetToMeters(feet: number): Meters {
  return (feet * METERS_PER_FOOT) as Meters;
}

export function metersToNm(meters: number): NauticalMiles {
  return (meters / METERS_PER_NM) as NauticalMiles;
}

export function metersPerSecondToKnots(metersPerSecond: number): Knots {
  return ((metersPerSecond * 3600) / METERS_PER_NM) as Knots;
}
