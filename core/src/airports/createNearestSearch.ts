import { distanceNm, type Position } from '../geo/index.ts';
import { clamp } from '../numbers/index.ts';
import { RADIANS_PER_DEGREE as RADIANS, type NauticalMiles } from '../units/index.ts';
import type { Airport } from './Airport.ts';

interface NearbyAirport {
  airport: Airport;
  distanceNm: NauticalMiles;
}

interface NearestOptions {
  /** One unless given. */
  count?: number;
  accepts?: (airport: Airport) => boolean;
}

/** The airports closest to a position, nearest first. */
export type NearestSearch = (position: Position, options?: NearestOptions) => NearbyAirport[];

/** No degree of arc on the WGS84 ellipsoid is shorter than this. */
const LEAST_NM_PER_DEGREE = 59.7;
const FIRST_REACH_DEGREES = 0.25;

/** Measures only the airports within a small circle, and widens it until it holds enough. */
export function createNearestSearch(airports: readonly Airport[]): NearestSearch {
  const byLatitude = Array.from({ length: 181 }, (): Airport[] => []);
  const bandOf = (lat: number) => Math.max(0, Math.floor(lat + 90));
  for (const airport of airports) byLatitude[bandOf(airport.lat)]?.push(airport);

  return (position, { count = 1, accepts = () => true } = {}) => {
    for (let reach = FIRST_REACH_DEGREES; ; reach *= 2) {
      const wholeEarth = reach >= 180;
      const found = byLatitude
        .slice(bandOf(position.lat - reach), bandOf(position.lat + reach) + 1)
        .flat()
        .filter((airport) => arcDegrees(position, airport) <= reach && accepts(airport))
        .map((airport) => ({ airport, distanceNm: distanceNm(position, airport) }))
        .filter((nearby) => wholeEarth || nearby.distanceNm <= reach * LEAST_NM_PER_DEGREE);
      if (wholeEarth || found.length >= count) {
        return found.sort((a, b) => a.distanceNm - b.distanceNm).slice(0, count);
      }
    }
  };
}

function arcDegrees(a: Position, b: Position): number {
  const cosine =
    Math.sin(a.lat * RADIANS) * Math.sin(b.lat * RADIANS) +
    Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * Math.cos((a.lon - b.lon) * RADIANS);
  return Math.acos(clamp(cosine, -1, 1)) / RADIANS;
}
