import type { AirportDirectory } from '@checkride/core/airports';

let directory: AirportDirectory | undefined;

/** Loads the airport list on first use: it is far too large to be part of starting the app. */
export async function loadAirports(): Promise<AirportDirectory> {
  const { airportDirectory } = await import('./airportDirectory.ts');
  return (directory = airportDirectory);
}

/** The directory if it is loaded already, so that a screen can draw its first frame with it. */
export function loadedAirports(): AirportDirectory | undefined {
  return directory;
}
