import type { Airport, AirportSource, Frequency, Material, Runway } from '@checkride/core/airports';
import { usBundledAirports } from '@squawk/airport-data';
import { states } from './states.ts';
import { titleCase } from './titleCase.ts';

type FaaAirport = (typeof usBundledAirports.records)[number];

const MATERIALS: Record<string, Material[]> = {
  ASPH: ['asphalt'],
  CONC: ['concrete'],
  PEM: ['asphalt', 'concrete'],
  TURF: ['turf'],
  GRAVEL: ['gravel'],
  GRVL: ['gravel'],
  DIRT: ['dirt'],
  SAND: ['sand'],
  CORAL: ['coral'],
  TRTD: ['treated'],
  PSP: ['metal'],
  WATER: ['water'],
};

/** What a VFR pilot tunes, in the order of a departure. `/P` marks a primary frequency. */
const FREQUENCY_USES = Object.entries({
  ATIS: /^(D-)?ATIS$/,
  ASOS: / ASOS$/,
  AWOS: / AWOS-/,
  CTAF: /^CTAF$/,
  UNICOM: /^UNICOM$/,
  Clearance: /^CD\/P$/,
  Ground: /^GND\/P/,
  Tower: /^LCL\/P/,
  Departure: /DEP\/P/,
  Approach: /^APCH\/P/,
});
const CIVIL_BAND_MHZ = { from: 118, below: 137 };

export const faaSource: AirportSource = {
  covers: 'US airports',
  credit: 'FAA',
  licence: 'public domain',
  date: usBundledAirports.properties.nasrCycleDate,
};

/** Every US airport that is open to the public or has an ICAO code. */
export function readFaaAirports(): Airport[] {
  return usBundledAirports.records
    .filter(({ country, facilityType }) => country === 'US' && facilityType === 'AIRPORT')
    .filter(({ useType, icao }) => useType === 'PUBLIC' || icao !== undefined)
    .map(toAirport);
}

function toAirport(record: FaaAirport): Airport {
  const { faaId, icao = faaId, state = '', elevationFt } = record;
  if (elevationFt === undefined) throw new Error(`${faaId} has no elevation.`);
  return {
    code: icao,
    faa: icao === faaId ? undefined : faaId,
    name: titleCase(record.name),
    city: titleCase(record.city),
    state: state in states ? state : undefined,
    country: 'US',
    lat: record.lat,
    lon: record.lon,
    elevationFt: Math.round(elevationFt),
    privateUse: record.useType === 'PUBLIC' ? undefined : true,
    runways: record.runways.flatMap(toRunway),
    frequencies: toFrequencies(record),
  };
}

function toRunway(runway: FaaAirport['runways'][number]): Runway[] {
  const { id, lengthFt, widthFt, surfaceType = '', ends } = runway;
  const isHelipad = id.startsWith('H');
  if (isHelipad || !lengthFt) return [];
  const surface = surfaceType.split(/[-/]/).flatMap((code) => MATERIALS[code] ?? []);
  const rightTraffic = ends.filter((end) => end.rightTraffic).map((end) => end.id);
  return [
    {
      ident: ends.map((end) => end.id).join('/'),
      lengthFt,
      widthFt,
      surface: surface.length > 0 ? surface : undefined,
      trueHeading: ends[0]?.trueHeadingDeg,
      rightTraffic: rightTraffic.length > 0 ? rightTraffic : undefined,
    },
  ];
}

function toFrequencies({ frequencies }: FaaAirport): Frequency[] {
  const civil = frequencies.filter(
    ({ frequencyMhz: mhz }) => mhz >= CIVIL_BAND_MHZ.from && mhz < CIVIL_BAND_MHZ.below,
  );
  return FREQUENCY_USES.flatMap(([use, pattern]) => {
    const mhz = civil.filter((one) => pattern.test(one.use)).map((one) => one.frequencyMhz);
    return mhz.length > 0 ? [{ use, mhz: [...new Set(mhz)].sort((a, b) => a - b) }] : [];
  });
}
