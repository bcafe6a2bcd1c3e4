import type { AirportDirectory } from '../airports/index.ts';
import type { Position } from '../geo/index.ts';
import { requiredText } from '../ownCards/ownCardRules.ts';

const MAX_NAME_LENGTH = 60;
/** A large airport's ramps lie up to about this far from its reference point. */
const AT_AIRPORT_NM = 2;

export const DEFAULT_TRACK_NAME = 'Flight';

export const trackNameSchema = requiredText(MAX_NAME_LENGTH, 'Enter a name.');

/** Names a track as a logbook would, after the airports where it began and ended. */
export function nameTrack(start: Position, end: Position, airports: AirportDirectory): string {
  const [from, to] = [start, end].map(
    (position) =>
      airports.nearest(position).find(({ distanceNm }) => distanceNm <= AT_AIRPORT_NM)?.airport
        .code,
  );
  if (from && to) return from === to ? `${from} and back` : `${from} to ${to}`;
  if (from) return `From ${from}`;
  return to ? `To ${to}` : DEFAULT_TRACK_NAME;
}
