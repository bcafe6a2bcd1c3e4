import { defineSchema, field } from '../defineSchema.ts';

export interface TrackRecord {
  id: string;
  name: string;
  state: string;
  startedAt: number;
  updatedAt: number;
}

export const trackSchema = defineSchema<TrackRecord>({
  version: 0,
  properties: {
    id: field.id,
    name: field.text,
    state: field.id,
    startedAt: field.time,
    updatedAt: field.time,
  },
  indexes: [['state', 'startedAt']],
});
