import { roundDown, roundUp } from '../../worksheet/index.ts';
import type { TripAircraft } from '../aircraftSchemas.ts';
import { bracket, interpolate } from '../bracket.ts';

export interface Climb {
  minutes: number;
  gal: number;
  /** In still air. */
  nm: number;
}

/** The difference between two readings of the climb table. Null above the table. */
export function climbBetween(
  table: TripAircraft['performance']['climb'],
  fromFt: number,
  toFt: number,
): Climb | null {
  const [from, to] = [fromFt, toFt].map((feet) =>
    bracket(table.rows, (row) => row.altitudeFt, feet),
  );
  if (!from || !to) return null;

  const gain = (quantity: keyof Climb) =>
    interpolate(to, (row) => row[quantity]) - interpolate(from, (row) => row[quantity]);
  // Ground that the climb does not cover is left to the cruise, so distance is rounded down.
  return {
    minutes: roundUp(gain('minutes')),
    gal: roundUp(gain('gal'), 1),
    nm: roundDown(gain('nm')),
  };
}
