import { defineSchema, field } from '../defineSchema.ts';

export interface TrackPointRecord {
  id: string;
  trackId: string;
  t: number;
  lat: number;
  lon: number;
}

export const trackPointSchema = defineSchema<TrackPointRecord>({
  version: 0,
  properties: {
    id: field.id,
    trackId: field.id,
    t: field.time,
    lat: field.number,
    lon: field.number,
  },
  indexes: [['trackId', 't']],
});
