import type { Airport, AirportList } from '@checkride/core/airports';
import { faaSource, readFaaAirports } from './readFaaAirports.ts';
import { readOurAirports, type SizedAirport } from './readOurAirports.ts';
import { states } from './states.ts';

/** About a tenth of a metre. */
const POSITION_DECIMALS = 6;

/** The FAA's airports for the US, and OurAirports' for the rest of the world. */
export function buildAirportList(): AirportList {
  const { source, countries, abroad, american } = readOurAirports();
  const domestic = readFaaAirports().map((airport): SizedAirport => {
    const { iata, size = 1 } = american.get(airport.faa ?? airport.code) ?? {};
    return { airport: { ...airport, iata }, size: airport.privateUse ? 1 : size };
  });

  const byCode = new Map<string, Airport>();
  for (const { airport } of [...domestic, ...abroad].map(tidy).sort(byProminence)) {
    if (!byCode.has(airport.code)) byCode.set(airport.code, airport);
  }
  return { sources: [faaSource, source], countries, states, airports: [...byCode.values()] };
}

function tidy({ airport, size }: SizedAirport): SizedAirport {
  const oneLine = (text: string) => text.replace(/\s+/g, ' ').trim();
  return {
    size,
    airport: {
      ...airport,
      name: oneLine(airport.name),
      city: oneLine(airport.city),
      lat: Number(airport.lat.toFixed(POSITION_DECIMALS)),
      lon: Number(airport.lon.toFixed(POSITION_DECIMALS)),
      runways: airport.runways.toSorted((a, b) => b.lengthFt - a.lengthFt),
    },
  };
}

/** Larger first, then American, then public, then by how much runway there is. */
function byProminence(a: SizedAirport, b: SizedAirport): number {
  const by = (measure: (airport: Airport) => number | boolean) =>
    Number(measure(b.airport)) - Number(measure(a.airport));
  return (
    b.size - a.size ||
    by((airport) => airport.country === 'US') ||
    by((airport) => !airport.privateUse) ||
    by((airport) => airport.runways.reduce((sum, runway) => sum + runway.lengthFt, 0)) ||
    a.airport.code.localeCompare(b.airport.code, 'en')
  );
}
