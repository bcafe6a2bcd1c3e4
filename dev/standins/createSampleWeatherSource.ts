import type { Clock } from '@checkride/server/Clock.ts';
import type { WeatherSource } from '@checkride/server/weather/WeatherSource.ts';

import { sampleReports } from './sampleReports.ts';

/** Stands in for the Aviation Weather Center behind the real server. */
export function createSampleWeatherSource(clock: Clock = Date): WeatherSource {
  return { sample: true, read: (kind) => Promise.resolve(sampleReports(kind, clock.now())) };
}
