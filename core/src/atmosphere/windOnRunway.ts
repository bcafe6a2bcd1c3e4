import { normalizeDegrees } from '../geo/index.ts';
import { RADIANS_PER_DEGREE as RADIANS, type DegreesTrue } from '../units/index.ts';

/** A wind as reports give it: in degrees true and knots. */
export interface Wind {
  /** Null when the direction is variable. */
  windDir: number | null;
  windKt: number;
  gustKt?: number | null;
  /** The directions between which the wind swings, clockwise: `170V230`. */
  windRange?: readonly [from: number, to: number] | null;
}

interface WindComponents {
  /** Negative for a tailwind. */
  headwindKt: number;
  /** Never negative: `crosswindFrom` has the side. */
  crosswindKt: number;
}

export interface RunwayWind extends WindComponents {
  gust: WindComponents | null;
  /** The crosswind to hold against a limit: the gust's, if there is one. */
  peakCrosswindKt: number;
  crosswindFrom: 'left' | 'right' | 'either';
  /** The wind is variable, so each figure is the worst that it could be. */
  worstCase: boolean;
}

const clockwise = (from: number, to: number) => normalizeDegrees(to - from);

/**
 * Splits a wind along and across a runway. Reported winds are true, so the heading must be true as
 * well: the number on the runway is magnetic.
 */
export function windOnRunway(wind: Wind, trueHeading: DegreesTrue): RunwayWind {
  const angles = anglesToTry(wind, trueHeading).map((angle) => angle * RADIANS);
  const along = Math.min(...angles.map(Math.cos));
  const fromRight = Math.max(0, ...angles.map(Math.sin));
  const fromLeft = -Math.min(0, ...angles.map(Math.sin));
  const split = (knots: number): WindComponents => ({
    headwindKt: knots * along,
    crosswindKt: knots * Math.max(fromLeft, fromRight),
  });

  const steady = split(wind.windKt);
  const gust = wind.gustKt == null ? null : split(wind.gustKt);
  const side = fromRight > fromLeft ? 'right' : 'left';
  return {
    ...steady,
    gust,
    peakCrosswindKt: Math.max(steady.crosswindKt, gust?.crosswindKt ?? 0),
    crosswindFrom: Math.abs(fromRight - fromLeft) < 1e-9 ? 'either' : side,
    worstCase: angles.length > 1,
  };
}

/** Angles off the nose. Over an arc, a component peaks at an end or square to the runway. */
function anglesToTry({ windDir, windRange }: Wind, heading: number): number[] {
  const square = [0, 90, 180, 270];
  if (windDir === null) return square;
  if (!windRange) return [windDir - heading];
  const [from, to] = windRange;
  return [
    ...[windDir, from, to].map((direction) => direction - heading),
    ...square.filter((angle) => clockwise(from, heading + angle) <= clockwise(from, to)),
  ];
}
