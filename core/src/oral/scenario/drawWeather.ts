import type { Airport } from '../../airports/index.ts';
import { normalizeDegrees } from '../../geo/index.ts';
import type { Random } from '../../random/index.ts';
import { standardTempC } from '../../trip/standardTempC.ts';
import { round } from '../../worksheet/index.ts';
import { between } from './between.ts';

export interface PracticeWeather {
  /** In degrees true. */
  windDir: number;
  windKt: number;
  tempC: number;
  dewpointC: number;
  altimeterInHg: number;
}

/** A rough afternoon for the latitude, height and season, so that January in Iowa is not hot. */
function usualTempC({ lat, elevationFt }: Airport, day: string): number {
  const month = Number(day.slice(5, 7));
  const winter = (1 + Math.cos(((month - 1) * Math.PI) / 6)) / 2;
  return 34 - 9 * winter - (lat - 25) * (0.3 + 0.8 * winter) - elevationFt / 1500;
}

export function drawWeather(airport: Airport, day: string, random: Random): PracticeWeather {
  const tempC = round(usualTempC(airport, day)) + between(-4, 5, random);
  return {
    windDir: between(10, 360, random, 10),
    windKt: between(7, 16, random),
    tempC,
    dewpointC: tempC - between(8, 16, random),
    altimeterInHg: between(2965, 3030, random) / 100,
  };
}

/** The same air somewhere else on the trip, `riseFt` higher. */
export function weatherNearby(
  weather: PracticeWeather,
  riseFt: number,
  random: Random,
): PracticeWeather {
  const coolingC = round(standardTempC(0) - standardTempC(riseFt));
  return {
    windDir: normalizeDegrees(weather.windDir + between(-20, 30, random, 10)) || 360,
    windKt: weather.windKt + between(-2, 2, random) + Math.max(0, round(riseFt / 600)),
    tempC: weather.tempC - coolingC,
    dewpointC: weather.dewpointC - coolingC,
    altimeterInHg: round(weather.altimeterInHg + between(-4, 4, random) / 100, 2),
  };
}

const digits = (value: number, count: number) => String(Math.abs(value)).padStart(count, '0');
const celsius = (value: number) => (value < 0 ? 'M' : '') + digits(value, 2);

/** As a METAR from 1753Z, which is daytime all year across the lower 48 states. */
export function practiceMetar(code: string, day: string, weather: PracticeWeather): string {
  return [
    code,
    `${day.slice(8)}1753Z`,
    `${digits(weather.windDir, 3)}${digits(weather.windKt, 2)}KT`,
    '10SM CLR',
    `${celsius(weather.tempC)}/${celsius(weather.dewpointC)}`,
    `A${round(weather.altimeterInHg * 100)}`,
  ].join(' ');
}
