import { z } from 'zod';
import { formatNumber } from '../../numbers/index.ts';
import type { RunwayConditions } from '../runway/RunwayConditions.ts';
import {
  ASK_WIND_DIRECTION,
  directionField,
  optional,
  temperatureField,
  windSpeedField,
} from './commonFields.ts';
import type { RunwayDraft } from './drafts.ts';
import { readForm, typedNumber, type FormReading } from './readForm.ts';

function runwaySchema({ windVaries, windRange, paved, flapsUp }: RunwayDraft, locale: string) {
  const standard = formatNumber(29.92, locale);
  return z
    .object({
      elevationFt: typedNumber(locale, {
        min: -1400,
        max: 15_000,
        unit: 'ft',
        ask: 'Enter the field’s elevation.',
      }),
      heading: directionField(locale, 'Enter the runway’s true heading.'),
      lengthFt: typedNumber(locale, {
        min: 200,
        max: 20_000,
        unit: 'ft',
        ask: 'Enter the length available.',
      }),
      tempC: temperatureField(locale),
      altimeterInHg: typedNumber(locale, {
        min: 27,
        max: 32,
        unit: 'inHg',
        ask: `Enter the altimeter setting, such as ${standard}.`,
        advise: (value) =>
          value >= 100 && `Enter inches of mercury with decimals, such as ${standard}.`,
      }),
      windDir: windVaries
        ? z.string().transform(() => null)
        : optional(directionField(locale, ASK_WIND_DIRECTION)),
      windKt: windSpeedField(locale),
      gustKt: optional(windSpeedField(locale)),
    })
    .refine(
      ({ windDir, windKt, gustKt }) => windVaries || windDir !== null || (windKt === 0 && !gustKt),
      {
        path: ['windDir'],
        message: ASK_WIND_DIRECTION,
      },
    )
    .refine(({ windKt, gustKt }) => !gustKt || gustKt >= windKt, {
      path: ['gustKt'],
      message: 'Enter the gust’s full speed, which is above the steady wind’s.',
    })
    .transform(({ windDir, windKt, gustKt, ...field }): RunwayConditions => ({
      ...field,
      paved,
      flapsUp,
      // Only a calm gets here with no direction, and any direction serves for it.
      wind: {
        windDir: windVaries ? null : (windDir ?? field.heading),
        windKt,
        gustKt: gustKt || null,
        windRange,
      },
    }));
}

export function readRunway(
  draft: RunwayDraft,
  locale: string,
): FormReading<RunwayDraft, RunwayConditions> {
  return readForm(runwaySchema(draft, locale), draft);
}
