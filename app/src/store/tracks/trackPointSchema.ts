import type { TrackPoint } from '@checkride/core/track';
import { defineSchema, field } from '../defineSchema.ts';

/** Consecutive points of one track. In pages, ten hours are hundreds of rows and not 20,000. */
export interface TrackPointPage {
  id: string;
  trackId: string;
  /** The time of the page's first point. */
  t: number;
  points: TrackPoint[];
}

export const trackPointSchema = defineSchema<TrackPointPage>({
  version: 0,
  properties: {
    id: field.id,
    trackId: field.id,
    t: field.time,
    points: { type: 'array', items: { type: 'object' } },
  },
  indexes: [['trackId', 't']],
});
