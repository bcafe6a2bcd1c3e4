import { defineSchema, field } from '../defineSchema.ts';

export interface TrackRecord {
  id: string;
  name: string;
  state: 'recording' | 'saved';
  startedAt: number;
  endedAt: number | null;
  /** Written on saving. Until then the points alone hold the truth. */
  distanceNm: number;
  updatedAt: number;
}

export const trackSchema = defineSchema<TrackRecord>({
  version: 0,
  properties: {
    id: field.id,
    name: field.text,
    state: field.id,
    startedAt: field.time,
    endedAt: { type: ['integer', 'null'] },
    distanceNm: field.number,
    updatedAt: field.time,
  },
  indexes: [['state', 'startedAt']],
});
