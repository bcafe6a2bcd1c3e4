import { defineSchema, field } from '../defineSchema.ts';

export interface RouteRecord {
  id: string;
  codes: string[];
  createdAt: number;
}

export const routeSchema = defineSchema<RouteRecord>({
  version: 0,
  properties: {
    id: field.id,
    codes: field.texts,
    createdAt: field.time,
  },
});
