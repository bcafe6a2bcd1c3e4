import { z } from 'zod';
import type { DegreesTrue } from '../../units/index.ts';
import type { TripAircraft } from '../aircraftSchemas.ts';
import { typedNumber } from './readForm.ts';

export const ASK_WIND_DIRECTION = 'Enter the direction that the wind blows from.';

/** A field that may be left empty. */
export function optional<Value>(field: z.ZodType<Value, string>): z.ZodType<Value | null, string> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(field.nullable());
}

export function directionField(locale: string, ask: string): z.ZodType<DegreesTrue, string> {
  return typedNumber(locale, { min: 0, max: 360, unit: 'degrees', ask }).transform(
    (degrees) => degrees as DegreesTrue,
  );
}

export function windSpeedField(locale: string): z.ZodType<number, string> {
  return typedNumber(locale, {
    min: 0,
    max: 99,
    unit: 'kt',
    ask: 'Enter the speed, or 0 for calm.',
  });
}

export function temperatureField(locale: string): z.ZodType<number, string> {
  return typedNumber(locale, {
    min: -55,
    max: 55,
    unit: '°C',
    ask: 'Enter the temperature.',
    advise: (value) => value > 0 && value <= 130 && 'That looks like °F. Enter °C.',
  });
}

export function fuelField(
  { loading, performance }: TripAircraft,
  locale: string,
): z.ZodType<number, string> {
  const { usableGal } = loading.fuel;
  return typedNumber(locale, {
    min: Math.ceil(performance.climb.startTaxiTakeoffGal),
    max: usableGal,
    unit: 'gal',
    ask: 'Enter the usable fuel aboard.',
    advise: (value) => value > usableGal && `The tanks hold ${usableGal} usable US gallons.`,
  });
}
