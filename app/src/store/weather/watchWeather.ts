import { map, type Observable } from 'rxjs';
import type { Store } from '../Store.ts';
import { toRecords } from '../toRecords.ts';
import type { WeatherRecord } from './weatherSchema.ts';

/** The cached weather of those airports that have any. */
export function watchWeather(store: Store, ...codes: string[]): Observable<WeatherRecord[]> {
  return store.weather.find({ selector: { id: { $in: codes } } }).$.pipe(map(toRecords));
}
