import { travel } from '../../geo/index.ts';
import type { Fix } from '../TrackPoint.ts';

export const TAKEOFF = Date.UTC(2027, 0, 7, 18);
const PALO_ALTO = { lat: 37.4611, lon: -122.115 };

/** A good fix, so many seconds after TAKEOFF and so many meters north of Palo Alto's airport. */
export function fixAt(seconds: number, meters: number, changes: Partial<Fix> = {}): Fix {
  return {
    t: TAKEOFF + seconds * 1000,
    ...travel(PALO_ALTO, 0, meters / 1852),
    accuracyM: 5,
    altFt: 1000,
    gsKt: 90,
    courseDeg: 0,
    ...changes,
  };
}
