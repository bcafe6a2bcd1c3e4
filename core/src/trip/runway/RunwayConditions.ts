import type { Wind } from '../../atmosphere/index.ts';
import type { DegreesTrue } from '../../units/index.ts';

export type Operation = 'takeoff' | 'landing';

export interface RunwayConditions {
  elevationFt: number;
  altimeterInHg: number;
  tempC: number;
  wind: Wind;
  heading: DegreesTrue;
  lengthFt: number;
  /** Paved, level and dry, as the tables assume. */
  paved: boolean;
  /** Counts for a landing only. */
  flapsUp: boolean;
}
