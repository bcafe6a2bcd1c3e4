/// <reference types="./magvar.d.ts" />
import { magvar } from 'magvar';
import type { DegreesMagnetic, DegreesTrue } from '../units/index.ts';
import { normalizeDegrees } from './directions.ts';
import type { Position } from './geodesic.ts';

/** Degrees, east positive, from the World Magnetic Model 2025, which is valid until 2030. */
export function magneticVariation(position: Position, time: number): number {
  return magvar(position.lat, position.lon, 0, new Date(time));
}

/** East is least: an easterly variation is subtracted. */
export function toMagnetic(direction: DegreesTrue, variation: number): DegreesMagnetic {
  return normalizeDegrees(direction - variation) as DegreesMagnetic;
}
