import { defineSchema, field } from '../defineSchema.ts';

export interface WeatherRecord {
  id: string;
  fetchedAt: number;
}

export const weatherSchema = defineSchema<WeatherRecord>({
  version: 0,
  properties: {
    id: field.id,
    fetchedAt: field.time,
  },
});
