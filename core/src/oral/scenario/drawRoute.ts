import { isPaved, type Airport, type Runway } from '../../airports/index.ts';
import { courseBetween, type Course } from '../../geo/index.ts';
import { pick, type Random } from '../../random/index.ts';
import { firstFound } from './firstFound.ts';

/** A cross-country for either certificate, and short enough for a heavy two-seater. */
const TRIP_NM = { min: 55, max: 120 };
/** With no terrain data, fields of like height are the best guard against a ridge between them. */
const MAX_RISE_FT = 1200;
const MAX_ELEVATION_FT = 5000;
/** The upper end keeps out the airline hubs, some of which bar sport pilots. */
const RUNWAY_FT = { min: 2500, max: 6500 };
const WASHINGTON = { lat: 38.85, lon: -77.04 };

export interface Route extends Course {
  from: Airport;
  to: Airport;
}

const isWithin = (degrees: number, a: Airport, b: { lat: number; lon: number }) =>
  Math.abs(a.lat - b.lat) < degrees && Math.abs(a.lon - b.lon) < degrees;

/** Parallel runways would give "which runway?" two right answers. */
function isPlain(runway: Runway): boolean {
  return (
    /^\d\d?\/\d\d?$/.test(runway.ident ?? '') &&
    runway.trueHeading !== undefined &&
    isPaved(runway) === true &&
    runway.lengthFt >= RUNWAY_FT.min &&
    runway.lengthFt <= RUNWAY_FT.max
  );
}

function suitsTraining(airport: Airport): boolean {
  const { lat, lon, elevationFt, runways } = airport;
  const inLower48 = airport.country === 'US' && lat > 24 && lat < 49 && lon > -125 && lon < -66;
  return (
    inLower48 &&
    !airport.privateUse &&
    // Flying near Washington takes special training: 14 CFR 91.161.
    !isWithin(1.8, airport, WASHINGTON) &&
    elevationFt >= 0 &&
    elevationFt <= MAX_ELEVATION_FT &&
    runways.length > 0 &&
    runways.every(isPlain)
  );
}

/** Two real public airports a training flight apart, or null if this draw found none. */
export function drawRoute(
  airports: readonly Airport[],
  time: number,
  random: Random,
): Route | null {
  const from = firstFound(200, () => {
    const airport = pick(airports, random);
    return suitsTraining(airport) ? airport : null;
  });
  if (!from) return null;

  const nearby = airports.filter(
    (to) =>
      isWithin(2, to, from) &&
      suitsTraining(to) &&
      Math.abs(to.elevationFt - from.elevationFt) <= MAX_RISE_FT,
  );
  return firstFound(10, () => {
    const to = pick(nearby, random);
    const course = courseBetween(from, to, time);
    return course.distanceNm >= TRIP_NM.min && course.distanceNm <= TRIP_NM.max
      ? { from, to, ...course }
      : null;
  });
}
