export type {
  Airport,
  AirportList,
  AirportSource,
  Frequency,
  Material,
  Runway,
} from './Airport.ts';
export {
  createAirportDirectory,
  MAX_QUERY_LENGTH,
  type AirportDirectory,
} from './createAirportDirectory.ts';
export { isPaved, runwayEnds, trueHeadingOfIdent, type RunwayEnd } from './runways.ts';
