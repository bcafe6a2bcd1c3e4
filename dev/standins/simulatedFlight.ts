import type { LocationService } from '@checkride/app/ports/LocationService.ts';
import { distanceNm, travel, trueCourse } from '@checkride/core/geo';
import { HOUR, SECOND } from '@checkride/core/time';
import type { Fix } from '@checkride/core/track';
import type { Feet, Knots, Meters } from '@checkride/core/units';

const PALO_ALTO = { lat: 37.4611, lon: -122.115 };
const HALF_MOON_BAY = { lat: 37.5134, lon: -122.5011 };
const LEG_NM = distanceNm(PALO_ALTO, HALF_MOON_BAY);
const OUTBOUND = trueCourse(PALO_ALTO, HALF_MOON_BAY);
const ROUND_TRIP = 0.55 * HOUR;
const WIDEST_OFFSET_NM = 4.5;
const HIGHEST_FT = 3500;

/** An ellipse with an airport at each end, so speed, track and altitude all keep changing. */
function placeAt(elapsed: number) {
  const angle = (2 * Math.PI * elapsed) / ROUND_TRIP;
  const onCourse = travel(PALO_ALTO, OUTBOUND, (LEG_NM * (1 - Math.cos(angle))) / 2);
  return {
    ...travel(onCourse, OUTBOUND + 90, WIDEST_OFFSET_NM * Math.sin(angle)),
    altFt: (HIGHEST_FT * Math.abs(Math.sin(angle))) as Feet,
  };
}

/** Where an airplane is at time `t`, flying from Palo Alto to Half Moon Bay and back without end. */
export function simulatedFix(takeoff: number, t: number): Fix {
  const here = placeAt(t - takeoff);
  const next = placeAt(t - takeoff + SECOND);
  return {
    ...here,
    t,
    gsKt: ((distanceNm(here, next) * HOUR) / SECOND) as Knots,
    courseDeg: trueCourse(here, next),
    accuracyM: 5 as Meters,
  };
}

/** Stands in for the GPS, so that the track screen can be tried at a desk. */
export function simulatedFlight(): LocationService {
  let ticker: ReturnType<typeof setInterval> | undefined;
  return {
    advice: 'Simulated flight, not your real position.',
    checkAccess: () => Promise.resolve('granted'),
    requestAccess: () => Promise.resolve('granted'),
    start({ onFixes }) {
      const takeoff = Date.now();
      clearInterval(ticker);
      ticker = setInterval(() => void onFixes([simulatedFix(takeoff, Date.now())]), SECOND);
      return Promise.resolve();
    },
    stop: () => Promise.resolve(clearInterval(ticker)),
  };
}
