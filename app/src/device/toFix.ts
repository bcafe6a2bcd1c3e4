import type { Fix } from '@checkride/core/track';
import {
  metersPerSecondToKnots,
  metersToFeet,
  type DegreesTrue,
  type Meters,
} from '@checkride/core/units';

/** What browsers and expo-location both report, in meters and meters per second. */
interface Coordinates {
  latitude: number;
  longitude: number;
  accuracy: number | null;
  altitude: number | null;
  speed: number | null;
  heading: number | null;
}

/** The height of sea level, in meters, above the surface that the receiver measures from. */
export type SeaLevel = (lat: number, lon: number) => number;

/** iOS reports an unknown value as −1, and a browser the heading at rest as NaN. */
function isKnown(value: number | null): value is number {
  return value !== null && value >= 0;
}

/** Without `seaLevel` the altitude is unknown, since uncorrected it can be 350 ft wrong. */
export function toFix(coords: Coordinates, time: number, seaLevel: SeaLevel | null): Fix {
  const { latitude: lat, longitude: lon, accuracy, altitude, speed, heading } = coords;
  return {
    t: Math.round(time),
    lat,
    lon,
    accuracyM: (isKnown(accuracy) ? accuracy : Infinity) as Meters,
    altFt: altitude !== null && seaLevel ? metersToFeet(altitude - seaLevel(lat, lon)) : null,
    gsKt: isKnown(speed) ? metersPerSecondToKnots(speed) : null,
    courseDeg: isKnown(heading) ? (heading as DegreesTrue) : null,
  };
}
