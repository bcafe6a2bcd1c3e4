import type { AirportReport, ReportKind, WeatherAnswer } from '../contract/index.ts';
import { DAY } from '../time/index.ts';

export interface WeatherReport extends Omit<AirportReport, 'issuedAt' | 'fetchedAt'> {
  issuedAt: number;
  /** When our copy left the source. */
  fetchedAt: number;
}

/** What the device knows of one airport's weather. */
export interface AirportWeather {
  reports: WeatherReport[];
  /** Kinds of which the server had none at all, so that their absence here proves nothing. */
  unavailable: ReportKind[];
  receivedAt: number;
}

/** How long an airport's own report outlives the server's forgetting it. */
const KEEP_MS = DAY;

/** Takes in the server's answer. An older report never replaces a newer one from the same station. */
export function receiveWeather(
  cached: AirportWeather | null,
  answer: WeatherAnswer,
  now: number,
): AirportWeather {
  const received = answer.reports.map((report) => ({
    ...report,
    issuedAt: Date.parse(report.issuedAt),
    fetchedAt: Date.parse(report.fetchedAt),
  }));
  // Samples are always dated just now, and would otherwise outrank the real reports that follow.
  const known = cached?.reports.filter((old) => received.every((one) => one.sample === old.sample));

  const newest = received.map((one) => {
    const old = known?.find(({ icao, kind }) => icao === one.icao && kind === one.kind);
    return old && (old.issuedAt - one.issuedAt || old.fetchedAt - one.fetchedAt) > 0 ? old : one;
  });
  const kept = known?.filter(
    (old) =>
      old.atField &&
      now - old.fetchedAt < KEEP_MS &&
      !received.some((one) => one.atField && one.kind === old.kind),
  );
  return { reports: newest.concat(kept ?? []), unavailable: answer.unavailable, receivedAt: now };
}

/** The airport's own report of a kind, or else the nearest station's. */
export function reportFor(weather: AirportWeather, kind: ReportKind): WeatherReport | undefined {
  const ofKind = weather.reports.filter((report) => report.kind === kind);
  return ofKind.find((report) => report.atField) ?? ofKind[0];
}
