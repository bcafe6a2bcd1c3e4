import geographiclib from 'geographiclib-geodesic';
import { getPreciseDistance } from 'geolib';
import { METERS_PER_NM, metersToNm, type DegreesTrue, type NauticalMiles } from '../units/index.ts';
import { normalizeDegrees } from './directions.ts';

/** WGS84 degrees, north and east positive. */
export interface Position {
  lat: number;
  lon: number;
}

const { WGS84 } = geographiclib.Geodesic;

/** geolib rounds to whole meters unless told otherwise, which would add up along a track. */
const RESOLUTION_M = 0.001;

/** The shortest distance over the WGS84 ellipsoid. */
export function distanceNm(from: Position, to: Position): NauticalMiles {
  const meters = getPreciseDistance(from, to, RESOLUTION_M);
  if (!Number.isNaN(meters)) return metersToNm(meters);
  // geolib uses Vincenty's method, which does not converge near the antipode.
  return metersToNm(WGS84.Inverse(from.lat, from.lon, to.lat, to.lon).s12 ?? NaN);
}

/** The direction in which the shortest path leaves `from`, from 0 up to 360. */
export function trueCourse(from: Position, to: Position): DegreesTrue {
  // geolib's bearing is spherical, and tens of degrees wrong on the longest legs.
  const { azi1 = NaN } = WGS84.Inverse(from.lat, from.lon, to.lat, to.lon);
  return normalizeDegrees(azi1) as DegreesTrue;
}

/** Where the shortest path that leaves `from` on a true course is after a distance. */
export function travel(from: Position, courseDeg: number, nauticalMiles: number): Position {
  const meters = nauticalMiles * METERS_PER_NM;
  const { lat2 = NaN, lon2 = NaN } = WGS84.Direct(from.lat, from.lon, courseDeg, meters);
  return { lat: lat2, lon: lon2 };
}
