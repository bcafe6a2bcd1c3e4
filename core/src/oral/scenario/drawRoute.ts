import { isPaved, type Airport, type Runway } from '../../airports/index.ts';
import { courseBetween, type Course } from '../../geo/index.ts';
import { pick, type Random } from '../../random/index.ts';
import { firstFound } from './firstFound.ts';

/** A cross-country for either certificate, and short enough for a heavy two-seater. */
const TRIP_NM = { min: 55, max: 120 };
const MAX_RISE_FT = 1200;
/** The upper end keeps out the airline hubs, some of which bar sport pilots. */
const RUNWAY_FT = { min: 2500, max: 6500 };

/** The app has no terrain data, so a trip stays inside one region that has no mountains. */
const REGIONS = [
  // The Great Plains and the Mississippi valley.
  { south: 29, north: 47, west: -102, east: -87 },
  // Indiana, western Ohio and southern Michigan.
  { south: 38, north: 44, west: -87, east: -83.2 },
  // The Southeast, below the Appalachians.
  { south: 30.3, north: 34, west: -87, east: -80.5 },
];
type Region = (typeof REGIONS)[number];

export interface Route extends Course {
  from: Airport;
  to: Airport;
}

const holds = ({ south, north, west, east }: Region, { lat, lon }: Airport) =>
  lat > south && lat < north && lon > west && lon < east;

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

function suitsTraining({ country, privateUse, runways }: Airport): boolean {
  return country === 'US' && !privateUse && runways.length > 0 && runways.every(isPlain);
}

/** Two real public airports a training flight apart, or null if this draw found none. */
export function drawRoute(
  airports: readonly Airport[],
  time: number,
  random: Random,
): Route | null {
  const start = firstFound(200, () => {
    const from = pick(airports, random);
    const region = REGIONS.find((one) => holds(one, from));
    return region && suitsTraining(from) ? { from, region } : null;
  });
  if (!start) return null;

  const { from, region } = start;
  const nearby = airports.filter(
    (to) =>
      Math.abs(to.lon - from.lon) < 2 &&
      Math.abs(to.lat - from.lat) < 2 &&
      holds(region, to) &&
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
