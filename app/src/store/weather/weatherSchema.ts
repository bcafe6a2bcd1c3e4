import type { AirportWeather } from '@checkride/core/weather';
import { defineSchema, field } from '../defineSchema.ts';

/** Reports are kept as text and decoded when shown, so that a better decoder reaches old ones too. */
export interface WeatherRecord extends AirportWeather {
  /** The airport's code. */
  id: string;
}

export const weatherSchema = defineSchema<WeatherRecord>({
  version: 0,
  properties: {
    id: field.id,
    reports: { type: 'array', items: { type: 'object' } },
    unavailable: field.texts,
    receivedAt: field.time,
  },
});
