import type { Airport, AirportList, AirportSource } from './Airport.ts';
import { createNearestSearch, type NearestSearch } from './createNearestSearch.ts';
import { createTextSearch, type TextSearch } from './createTextSearch.ts';

export const MAX_QUERY_LENGTH = 80;
const MAX_RESULTS = 20;

export interface AirportDirectory {
  all: readonly Airport[];
  sources: readonly AirportSource[];
  /** By ICAO or FAA code, in any letter case. `KS50`, as many pilots type it, finds `S50`. */
  find: (code: string) => Airport | undefined;
  /** By code, name or place, ignoring case and accents. Best match first. */
  search: (query: string, limit?: number) => Airport[];
  nearest: NearestSearch;
  /** `Palo Alto, CA` or `Lima, Peru`. */
  placeOf: (airport: Airport) => string;
  countryOf: (airport: Airport) => string;
}

export function createAirportDirectory(list: AirportList): AirportDirectory {
  const { airports, countries, states, sources } = list;
  const byCode = new Map<string, Airport>();
  const byIata = new Map<string, Airport>();
  for (const airport of airports) {
    byCode.set(airport.code, airport);
    if (airport.faa) byCode.set(airport.faa, airport);
    if (airport.iata) byIata.set(airport.iata, airport);
  }

  // Opening one airport needs neither index, so each is built when first asked for.
  let searchText: TextSearch | undefined;
  let searchNearest: NearestSearch | undefined;

  const countryOf = (airport: Airport) => countries[airport.country] ?? airport.country;

  function find(typed: string): Airport | undefined {
    const code = typed.trim().toUpperCase();
    return byCode.get(code) ?? (/^K\w{3}$/.test(code) ? byCode.get(code.slice(1)) : undefined);
  }

  function searchRow(airport: Airport): string {
    const { name, city, state, code, faa = '', iata = '' } = airport;
    const region = state ? `${state} ${states[state] ?? ''}` : countryOf(airport);
    return `${name}\t${city}\t${code} ${faa} ${iata} ${region}`;
  }

  function search(query: string, limit = MAX_RESULTS): Airport[] {
    if (query.length > MAX_QUERY_LENGTH) return [];
    const code = query.trim().toUpperCase();
    // Hundreds of FAA codes are some other airport's IATA code, and our pilots mean the FAA's.
    const coded = [/\d/.test(code) ? find(code) : byCode.get(code), byIata.get(code)];
    const found = new Set(coded.filter((airport) => airport !== undefined));

    searchText ??= createTextSearch(airports.map(searchRow));
    for (const row of searchText(query)) {
      const airport = airports[row];
      if (airport) found.add(airport);
      if (found.size >= limit) break;
    }
    return [...found].slice(0, limit);
  }

  return {
    all: airports,
    sources,
    find,
    search,
    nearest: (position, options) =>
      (searchNearest ??= createNearestSearch(airports))(position, options),
    placeOf: (airport) =>
      [airport.city, airport.state ?? countryOf(airport)].filter(Boolean).join(', '),
    countryOf,
  };
}
