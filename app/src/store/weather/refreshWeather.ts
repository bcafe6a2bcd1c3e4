import type { WeatherPlace, WeatherResult, WeatherService } from '#ports/WeatherService.ts';
import { SECOND } from '@checkride/core/time';
import { receiveWeather } from '@checkride/core/weather';
import { firstValueFrom, from, of, timeout } from 'rxjs';
import type { Store } from '../Store.ts';

export const WEATHER_TIMEOUT_MS = 10 * SECOND;

export type RefreshOutcome = WeatherResult['outcome'] | 'timeout';

/** Fetches an airport's reports into the cache. Any outcome but `loaded` leaves it as it was. */
export async function refreshWeather(
  store: Store,
  service: WeatherService,
  airport: WeatherPlace,
): Promise<RefreshOutcome> {
  const request = new AbortController();
  const result = await firstValueFrom(
    from(service.fetchReports(airport, request.signal)).pipe(
      timeout({ first: WEATHER_TIMEOUT_MS, with: () => of({ outcome: 'timeout' as const }) }),
    ),
  );
  if (result.outcome === 'timeout') request.abort();
  if (result.outcome !== 'loaded') return result.outcome;

  const id = airport.code;
  const now = store.now();
  // Merging inside the write keeps the newest report even when two refreshes cross.
  const record = await store.weather.insertIfNotExists({
    id,
    ...receiveWeather(null, result.answer, now),
  });
  await record.incrementalModify((cached) => ({
    ...cached,
    ...receiveWeather(cached, result.answer, now),
  }));
  return 'loaded';
}
