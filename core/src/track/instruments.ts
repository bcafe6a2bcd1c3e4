import { magneticVariation, toMagnetic } from '../geo/index.ts';
import { HOUR, SECOND } from '../time/index.ts';
import type { DegreesMagnetic, DegreesTrue, NauticalMiles } from '../units/index.ts';
import { PARKED_KT, type Progress } from './sampleFixes.ts';
import type { Fix } from './TrackPoint.ts';

/** Phones report every second, but some browsers only every five. */
const FIX_LIFETIME = 8 * SECOND;
/** At taxi speed, a time en route is hours of nonsense. */
const FLYING_KT = 30;

/** The fix to show, or null when there is none recent enough to trust. */
export function currentFix({ lastFix }: Progress, now: number): Fix | null {
  return lastFix && Math.abs(now - lastFix.t) <= FIX_LIFETIME ? lastFix : null;
}

/** The direction of travel over the ground, or null while parked or unknown. */
export function groundTrack(fix: Fix): { true: DegreesTrue; magnetic: DegreesMagnetic } | null {
  if (fix.courseDeg === null || (fix.gsKt ?? Infinity) <= PARKED_KT) return null;
  return {
    true: fix.courseDeg,
    magnetic: toMagnetic(fix.courseDeg, magneticVariation(fix, fix.t)),
  };
}

/** Milliseconds to fly a distance at the present ground speed, or null when not flying. */
export function timeEnRoute({ gsKt }: Fix, distance: NauticalMiles): number | null {
  return gsKt !== null && gsKt >= FLYING_KT ? (distance / gsKt) * HOUR : null;
}
