export type WeatherService = object;
