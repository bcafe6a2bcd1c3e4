import type { WeatherService } from '#ports/WeatherService.ts';

export function createWeatherService(serverUrl: string): WeatherService {
  return { serverUrl };
}
