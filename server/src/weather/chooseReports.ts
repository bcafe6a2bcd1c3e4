import type { AirportReport } from '@checkride/core/contract';
import { HOUR, MINUTE } from '@checkride/core/time';

export type StoredReport = Omit<AirportReport, 'atField'>;
export type Position = NonNullable<AirportReport['position']>;

export interface AirportQuery {
  code: string;
  position: Position | null;
}

/** Past this, a station says nothing about the weather at a field. */
export const NEARBY_NM = 100;
const AT_FIELD_NM = 3;
const CURRENT_MS = { metar: 90 * MINUTE, taf: 12 * HOUR };

/**
 * An airport's own METAR and TAF, and in place of one that is missing or old, the nearest
 * station's. A current report is preferred to a nearer one that is old.
 */
export function chooseReports(
  candidates: readonly StoredReport[],
  airport: AirportQuery,
  now: number,
): AirportReport[] {
  const ranked = candidates
    .map((report) => {
      const nm = roughDistanceNm(airport.position, report.position);
      // A field without an ICAO code may report under K and its FAA code, but so may another.
      const atField =
        report.icao === airport.code || (report.icao === `K${airport.code}` && nm <= AT_FIELD_NM);
      const current = now - Date.parse(report.issuedAt) <= CURRENT_MS[report.kind];
      return { report, nm, atField, current };
    })
    .filter(({ nm, atField }) => atField || nm <= NEARBY_NM)
    .sort((a, b) => Number(b.current) - Number(a.current) || a.nm - b.nm);

  return Object.keys(CURRENT_MS).flatMap((kind) => {
    const ofKind = ranked.filter(({ report }) => report.kind === kind);
    const own = ofKind.find(({ atField }) => atField);
    const nearby = ofKind.find(({ atField }) => !atField);
    const nearbyHelps = !own || (!own.current && nearby?.current);
    return [own, nearbyHelps ? nearby : undefined].flatMap((chosen) =>
      chosen ? [{ ...chosen.report, atField: chosen.atField }] : [],
    );
  });
}

/** On a flat earth, which is enough to rank neighbours. The app measures what it shows. */
function roughDistanceNm(a: Position | null, b: Position | null): number {
  if (!a || !b) return Infinity;
  const east = 180 - Math.abs(Math.abs(a.lon - b.lon) - 180);
  return 60 * Math.hypot(a.lat - b.lat, east * Math.cos(((a.lat + b.lat) * Math.PI) / 360));
}
