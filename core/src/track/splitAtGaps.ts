import { SECOND } from '../time/index.ts';
import type { TrackPoint } from './TrackPoint.ts';

/** Several samples missed in a row: where the airplane went in between is not known. */
const GAP = 30 * SECOND;

const isGap = (before: { t: number }, after: { t: number }) => after.t - before.t > GAP;

/** Cuts a list between every two neighbours that `isBreak` holds apart. */
export function splitWhere<T>(items: readonly T[], isBreak: (a: T, b: T) => boolean): T[][] {
  const runs: T[][] = [];
  let run: T[] = [];
  for (const item of items) {
    const previous = run.at(-1);
    if (previous === undefined || isBreak(previous, item)) runs.push((run = []));
    run.push(item);
  }
  return runs;
}

/** The unbroken stretches of a track. */
export function splitAtGaps<Point extends Pick<TrackPoint, 't'>>(
  points: readonly Point[],
): Point[][] {
  return splitWhere(points, isGap);
}

/** The points on either side of each gap. */
export function gapsIn(points: readonly TrackPoint[]): [TrackPoint, TrackPoint][] {
  const gaps: [TrackPoint, TrackPoint][] = [];
  points.forEach((after, index) => {
    const before = points[index - 1];
    if (before && isGap(before, after)) gaps.push([before, after]);
  });
  return gaps;
}
