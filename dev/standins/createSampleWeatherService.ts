import type { Clock } from '@checkride/app/ports/Clock.ts';
import type { WeatherService } from '@checkride/app/ports/WeatherService.ts';
import { chooseReports } from '@checkride/server/weather/chooseReports.ts';

import { sampleReports } from './sampleReports.ts';

/** Answers as the server would with the sample source behind it, but from memory. */
export function createSampleWeatherService(clock: Clock = Date): WeatherService {
  return {
    fetchReports({ code, lat, lon }) {
      const now = clock.now();
      const stored = [...sampleReports('metar', now), ...sampleReports('taf', now)].map(
        (report) => ({ ...report, fetchedAt: new Date(now).toISOString(), sample: true }),
      );
      const reports = chooseReports(stored, { code, position: { lat, lon } }, now);
      return Promise.resolve({ outcome: 'loaded', answer: { reports, unavailable: [] } });
    },
  };
}
