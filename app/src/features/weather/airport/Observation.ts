import {
  formatReportTime,
  freshnessOf,
  type Metar,
  type WeatherReport,
} from '@checkride/core/weather';

export interface Observation {
  report: WeatherReport;
  metar: Metar;
}

/** Names the report behind a figure: `the stale 17:53Z METAR at KSJC`. */
export function nameReport(report: WeatherReport, now: number): string {
  const freshness = freshnessOf(report, now);
  return [
    'the',
    freshness !== 'current' && freshness,
    formatReportTime(report.issuedAt, now),
    report.kind.toUpperCase(),
    !report.atField && `at ${report.icao}`,
  ]
    .filter(Boolean)
    .join(' ');
}
