import type { Position } from '../geo/index.ts';
import type { DegreesTrue, Feet, Knots, Meters } from '../units/index.ts';

/** Null means that the receiver did not know. */
export interface TrackPoint extends Position {
  t: number;
  /** GPS altitude above sea level. */
  altFt: Feet | null;
  gsKt: Knots | null;
  courseDeg: DegreesTrue | null;
}

/** One report from the receiver, before sampling. */
export interface Fix extends TrackPoint {
  accuracyM: Meters;
}
