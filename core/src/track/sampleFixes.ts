import { distanceNm } from '../geo/index.ts';
import { SECOND } from '../time/index.ts';
import { METERS_PER_NM, type NauticalMiles } from '../units/index.ts';
import type { Fix, TrackPoint } from './TrackPoint.ts';

const SAMPLE_INTERVAL = 5 * SECOND;
const SAMPLE_DISTANCE_M = 100;
const WORST_ACCURACY_M = 100;
/** A receiver at rest reports speeds up to about this, and directions that mean nothing. */
export const PARKED_KT = 2;

/** All that a recording keeps in memory, however long the flight. */
export interface Progress {
  startedAt: number;
  firstPoint: TrackPoint | null;
  lastPoint: TrackPoint | null;
  /** The newest usable fix, whether or not it became a point. */
  lastFix: Fix | null;
  distanceNm: NauticalMiles;
}

/** Rebuilds progress from the stored points alone, so a crash can leave nothing half-updated. */
export function progressOf(startedAt: number, points: readonly TrackPoint[]): Progress {
  const length = points.reduce((sum, to, i) => sum + distanceNm(points[i - 1] ?? to, to), 0);
  return {
    startedAt,
    firstPoint: points[0] ?? null,
    lastPoint: points.at(-1) ?? null,
    lastFix: null,
    distanceNm: length as NauticalMiles,
  };
}

function isUsable(fix: Fix, { startedAt, lastFix, lastPoint }: Progress): boolean {
  const newest = lastFix ?? lastPoint;
  // A phone's first fix is often a remembered one, from somewhere else.
  const isNew = newest ? fix.t > newest.t : fix.t >= startedAt - SAMPLE_INTERVAL;
  const isOnEarth = Math.abs(fix.lat) <= 90 && Math.abs(fix.lon) <= 180;
  return isNew && isOnEarth && fix.accuracyM <= WORST_ACCURACY_M;
}

/**
 * How far a fix must lie from the last point to count as movement. Speed is measured by Doppler
 * shift and is far steadier than position, so it lowers the bar. Without it, the bar is three
 * times the stated accuracy, which is only a one-sigma figure.
 */
function jitterRadiusM({ gsKt, accuracyM }: Fix): number {
  return (gsKt ?? 0) > PARKED_KT ? accuracyM : Math.max(SAMPLE_DISTANCE_M, 3 * accuracyM);
}

function rounded<Value extends number | null>(value: Value, decimals: number): Value {
  return value === null ? value : (Number(value.toFixed(decimals)) as Value);
}

/** Digits beyond any receiver's accuracy would be a third of a stored track. */
function toPoint(fix: Fix): TrackPoint {
  return {
    t: fix.t,
    lat: rounded(fix.lat, 6),
    lon: rounded(fix.lon, 6),
    altFt: rounded(fix.altFt, 0),
    gsKt: rounded(fix.gsKt, 1),
    courseDeg: rounded(fix.courseDeg, 1),
  };
}

function nextPoint(fix: Fix, last: TrackPoint | null): TrackPoint | null {
  const point = toPoint(fix);
  if (!last) return point;

  const meters = distanceNm(last, fix) * METERS_PER_NM;
  const isDue = fix.t - last.t >= SAMPLE_INTERVAL;
  // Parked, the position is held, so that no reader of the track counts jitter as distance.
  if (meters < jitterRadiusM(fix)) return isDue ? { ...point, lat: last.lat, lon: last.lon } : null;
  return isDue || meters >= SAMPLE_DISTANCE_M ? point : null;
}

/**
 * Takes fixes as they come, in any order, and gives the points to keep: one after 5 s or 100 m,
 * whichever comes first, from fixes that are accurate to 100 m.
 */
export function sampleFixes(
  before: Progress,
  fixes: readonly Fix[],
  now: number,
): { progress: Progress; points: TrackPoint[] } {
  const progress = { ...before };
  const points: TrackPoint[] = [];
  // One fix dated in the future would make every later one look out of order.
  const dated = fixes.map((fix) => ({ ...fix, t: Math.min(fix.t, now) }));

  for (const fix of dated.sort((a, b) => a.t - b.t)) {
    if (!isUsable(fix, progress)) continue;
    progress.lastFix = fix;
    const point = nextPoint(fix, progress.lastPoint);
    if (!point) continue;
    const step = distanceNm(progress.lastPoint ?? point, point);
    progress.distanceNm = (progress.distanceNm + step) as NauticalMiles;
    progress.firstPoint ??= point;
    progress.lastPoint = point;
    points.push(point);
  }
  return { progress, points };
}
