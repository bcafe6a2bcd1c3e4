import { DAY, formatZulu, HOUR, MINUTE } from '../time/index.ts';
import type { WeatherReport } from './AirportWeather.ts';
import { decodeTaf } from './decodeTaf.ts';

export type Freshness = 'current' | 'stale' | 'expired';

const STALE_AFTER = 90 * MINUTE;

/**
 * A METAR ages from its observation. A TAF is issued only every six hours, so it ages from when we
 * last knew that it had not been amended.
 */
export function freshnessOf(report: WeatherReport, now: number): Freshness {
  if (report.kind === 'metar') return now - report.issuedAt > STALE_AFTER ? 'stale' : 'current';
  const { valid } = decodeTaf(report.raw, new Date(report.issuedAt));
  if (valid && now >= valid.to) return 'expired';
  return now - report.fetchedAt > STALE_AFTER ? 'stale' : 'current';
}

/** `12 min ago` or `1 h 35 min ago`. */
export function formatAge(time: number, now: number): string {
  const age = now - time;
  if (age < MINUTE) return 'just now';
  if (age >= 2 * DAY) return `${Math.floor(age / DAY)} days ago`;
  const [hours, minutes] = [Math.floor(age / HOUR), Math.floor((age % HOUR) / MINUTE)];
  return [hours && `${hours} h`, minutes && `${minutes} min`, 'ago'].filter(Boolean).join(' ');
}

/** `17:53Z`, with the date in front when that is not today's in Zulu time. */
export function formatReportTime(time: number, now: number): string {
  const isToday = Math.floor(time / DAY) === Math.floor(now / DAY);
  return formatZulu(time, isToday ? 'HH:mm' : 'MMM D, HH:mm');
}
