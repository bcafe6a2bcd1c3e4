export type Material =
  | 'asphalt'
  | 'concrete'
  | 'turf'
  | 'gravel'
  | 'dirt'
  | 'sand'
  | 'coral'
  | 'treated'
  | 'metal'
  | 'water';

export interface Runway {
  /** Both ends as painted, such as `13/31`. Some runways outside the US have none on record. */
  ident?: string;
  lengthFt: number;
  widthFt?: number;
  surface?: Material[];
  /** Of the first end in `ident`, where it was surveyed. */
  trueHeading?: number;
  /** The ends that have a right-hand traffic pattern. Known in the US only. */
  rightTraffic?: string[];
}

export interface Frequency {
  use: string;
  mhz: number[];
}

export interface Airport {
  /** The ICAO code, or the FAA's for a field that has none. Unique, and in capitals. */
  code: string;
  /** The FAA's code, where it differs from `code`. */
  faa?: string;
  iata?: string;
  name: string;
  /** Empty where the source names none. */
  city: string;
  /** The postal abbreviation, in the US only. */
  state?: string;
  /** ISO 3166 code. US territories count as `US`. */
  country: string;
  lat: number;
  lon: number;
  elevationFt: number;
  /** Military or private: landing needs permission. Known in the US only. */
  privateUse?: true;
  /** Longest first. */
  runways: Runway[];
  frequencies?: Frequency[];
}

export interface AirportSource {
  covers: string;
  credit: string;
  licence: string;
  /** The day on which the data was current, as `YYYY-MM-DD`. */
  date: string;
}

/** The shape of `content/airports.json`. */
export interface AirportList {
  sources: AirportSource[];
  /** Country names by ISO code. */
  countries: Record<string, string>;
  /** US state names by postal abbreviation. */
  states: Record<string, string>;
  /** Best known first, which is how a search breaks ties. */
  airports: Airport[];
}
