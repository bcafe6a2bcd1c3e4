import type { Certificate } from '../content/index.ts';
import { courseBetween, distanceNm, type Course, type Position } from '../geo/index.ts';
import type { NauticalMiles } from '../units/index.ts';

/** A landing must be more than this far from the original departure point: 14 CFR 61.1(b). */
export const CROSS_COUNTRY_NM: Record<Certificate, number> = { sport: 25, private: 50 };

export interface Leg<Stop extends Position> extends Course {
  from: Stop;
  to: Stop;
  /** The straight line from the route's first stop to the end of this leg. */
  fromOriginNm: NauticalMiles;
}

interface MeasuredRoute<Stop extends Position> {
  legs: Leg<Stop>[];
  totalNm: NauticalMiles;
}

/** Nothing is rounded here. `time` dates the magnetic variation. */
export function measureRoute<Stop extends Position>(
  stops: readonly Stop[],
  time: number,
): MeasuredRoute<Stop> {
  const [origin] = stops;
  const legs = stops.flatMap((to, index) => {
    const from = stops[index - 1];
    if (!origin || !from) return [];
    return { from, to, ...courseBetween(from, to, time), fromOriginNm: distanceNm(origin, to) };
  });
  return { legs, totalNm: legs.reduce((sum, leg) => sum + leg.distanceNm, 0) as NauticalMiles };
}

export function earnsCrossCountry(fromOriginNm: NauticalMiles, certificate: Certificate): boolean {
  return fromOriginNm > CROSS_COUNTRY_NM[certificate];
}
