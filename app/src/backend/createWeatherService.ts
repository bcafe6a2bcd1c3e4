import type { WeatherService } from '#ports/WeatherService.ts';

export function createWeatherService(serverUrl: string): WeatherService {
  return {
    async fetchReports({ code, lat, lon }, signal) {
      const address = `${serverUrl}/api/weather/${encodeURIComponent(code)}?lat=${lat}&lon=${lon}`;
      try {
        // The contract brings zod with it, which must not slow the app's launch.
        const [response, { weatherAnswerSchema }] = await Promise.all([
          fetch(address, { signal }),
          import('@checkride/core/contract'),
        ]);
        if (!response.ok) return { outcome: 'server-error' };
        return { outcome: 'loaded', answer: weatherAnswerSchema.parse(await response.json()) };
      } catch {
        // An answer that is not ours, such as an airport Wi-Fi's sign-in page, counts too.
        return { outcome: 'unreachable' };
      }
    },
  };
}
