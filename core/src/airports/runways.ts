import { normalizeDegrees } from '../geo/index.ts';
import type { DegreesTrue } from '../units/index.ts';
import type { Airport, Runway } from './Airport.ts';

export interface RunwayEnd {
  /** As painted, such as `31` or `28L`. */
  ident: string;
  runway: Runway;
  trueHeading: DegreesTrue;
  /** The heading was never surveyed, and comes from the runway's number instead. */
  estimated: boolean;
}

const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

/**
 * Every direction in which a landplane can use an airport, leaving out runways whose direction is
 * unknown. `variation` is the magnetic variation there, east positive.
 */
export function runwayEnds(airport: Airport, variation: number): RunwayEnd[] {
  return airport.runways.flatMap((runway) => {
    const idents = runway.ident?.split('/') ?? [];
    const heading = runway.trueHeading ?? trueHeadingOfIdent(idents[0] ?? '', variation);
    if (heading === null || runway.surface?.includes('water')) return [];
    return idents.map((ident, index) => ({
      ident,
      runway,
      trueHeading: normalizeDegrees(Math.round(heading) + 180 * index) as DegreesTrue,
      estimated: runway.trueHeading === undefined,
    }));
  });
}

/**
 * The true heading that a runway's name implies. Numbers are magnetic unless they end in T, as near
 * the poles; military strips use three digits, and some grass strips a compass point.
 */
export function trueHeadingOfIdent(ident: string, variation: number): number | null {
  const point = COMPASS_POINTS.indexOf(ident);
  if (point >= 0) return point * 22.5 + variation;
  const [, digits, suffix] = /^(\d{1,3})([A-Z]*)$/.exec(ident) ?? [];
  if (digits === undefined) return null;
  return Number(digits) * (digits.length === 3 ? 1 : 10) + (suffix === 'T' ? 0 : variation);
}

/** Whether all of a runway is asphalt or concrete, or null where its surface is not on record. */
export function isPaved({ surface }: Runway): boolean | null {
  return surface?.every((material) => material === 'asphalt' || material === 'concrete') ?? null;
}
