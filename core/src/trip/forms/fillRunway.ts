import { isPaved, type Airport, type RunwayEnd } from '../../airports/index.ts';
import { formatNumber } from '../../numbers/index.ts';
import { decodeMetar, type WeatherReport } from '../../weather/index.ts';
import type { RunwayDraft } from './drafts.ts';

type Filled = Partial<RunwayDraft>;

/** What is unknown leaves its field empty, so that an old value cannot pass for a new one. */
function typed(value: number | null, locale: string, decimals = 0): string {
  return value === null ? '' : formatNumber(value, locale, { decimals, grouped: false });
}

export function fillFromAirport({ code, elevationFt }: Airport, locale: string): Filled {
  return { airportCode: code, elevationFt: typed(elevationFt, locale) };
}

export function fillFromRunway({ ident, trueHeading, runway }: RunwayEnd, locale: string): Filled {
  return {
    runwayIdent: ident,
    heading: typed(trueHeading || 360, locale),
    lengthFt: typed(runway.lengthFt, locale),
    paved: isPaved(runway) === true,
  };
}

export function fillFromMetar(
  { raw, issuedAt, sample, atField }: WeatherReport,
  locale: string,
): Filled {
  const { tempC, altimeterInHg, windDir, windKt, gustKt, windRange } = decodeMetar(
    raw,
    new Date(issuedAt),
  );
  return {
    tempC: typed(tempC, locale),
    altimeterInHg: typed(altimeterInHg, locale, 2),
    windVaries: windDir === null && windKt !== null,
    windDir: typed(windDir, locale),
    windRange,
    windKt: typed(windKt, locale),
    gustKt: typed(gustKt, locale),
    metar: { raw, issuedAt, sample, atField },
  };
}
