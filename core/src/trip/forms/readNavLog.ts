import { z } from 'zod';
import { formatNumber } from '../../numbers/index.ts';
import type { TripAircraft } from '../aircraftSchemas.ts';
import type { CourseLeg, Flight } from '../navlog/planFlight.ts';
import {
  ASK_WIND_DIRECTION,
  directionField,
  fuelField,
  optional,
  temperatureField,
  windSpeedField,
} from './commonFields.ts';
import type { LoadDraft, NavLogDraft } from './drafts.ts';
import { readForm, typedNumber, type FormReading } from './readForm.ts';

/** The fuel aboard is shared with weight and balance. There are no legs until a route is chosen. */
export type NavLogForm = NavLogDraft & Pick<LoadDraft, 'fuelGal'> & { legs: CourseLeg[] };

function navLogSchema(
  aircraft: TripAircraft,
  { legs, night, landsAtEachStop }: NavLogForm,
  locale: string,
) {
  const highestFt = Math.max(
    ...legs.flatMap(({ from, to }) => [from.elevationFt, to.elevationFt]),
    0,
  );
  return z
    .object({
      legs: z.array(z.unknown()).min(1, 'Choose a route.'),
      altitudeFt: typedNumber(locale, {
        min: 500,
        max: 17_999,
        unit: 'ft',
        ask: 'Enter the cruising altitude.',
      }).refine(
        (feet) => feet > highestFt,
        `Enter an altitude above sea level that clears the highest airport, at ${formatNumber(highestFt, locale)} ft.`,
      ),
      rpm: typedNumber(locale, {
        min: 1500,
        max: 3500,
        unit: 'RPM',
        ask: 'Enter the cruise RPM.',
        advise: (value) =>
          value > 30 && value <= 100 && 'That looks like percent power. Enter the RPM.',
      }),
      tempC: temperatureField(locale),
      windDir: optional(directionField(locale, ASK_WIND_DIRECTION)),
      windKt: windSpeedField(locale),
      fuelGal: fuelField(aircraft, locale),
    })
    .refine(({ windDir, windKt }) => windDir !== null || windKt === 0, {
      path: ['windDir'],
      message: ASK_WIND_DIRECTION,
    })
    .transform((form) => ({ ...form, windDir: form.windDir ?? 0, legs, night, landsAtEachStop }));
}

export function readNavLog(
  aircraft: TripAircraft,
  form: NavLogForm,
  locale: string,
): FormReading<NavLogForm, Flight & { fuelGal: number }> {
  return readForm(navLogSchema(aircraft, form, locale), form);
}
