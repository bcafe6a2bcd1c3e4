import { defineSchema, field } from '../defineSchema.ts';

export interface RouteRecord {
  id: string;
  /** Airport codes in order: ICAO, or FAA for a field that has none. */
  icaoList: string[];
  createdAt: number;
}

export const routeSchema = defineSchema<RouteRecord>({
  version: 0,
  properties: {
    id: field.id,
    icaoList: field.texts,
    createdAt: field.time,
  },
});
