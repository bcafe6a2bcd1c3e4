import type { Airport } from '@checkride/core/airports';
import type { WeatherAnswer } from '@checkride/core/contract';

export type WeatherPlace = Pick<Airport, 'code' | 'lat' | 'lon'>;

export type WeatherResult =
  { outcome: 'loaded'; answer: WeatherAnswer } | { outcome: 'unreachable' | 'server-error' };

export interface WeatherService {
  /** An airport's latest METAR and TAF, or the nearest station's. Never rejects. */
  fetchReports: (airport: WeatherPlace, signal: AbortSignal) => Promise<WeatherResult>;
}
