import type { Review } from '@checkride/core/plan';

import { defineSchema, field } from '../defineSchema.ts';

export interface ReviewRecord extends Review {
  id: string;
  /** A card or a procedure. */
  itemId: string;
}

export const reviewSchema = defineSchema<ReviewRecord>({
  version: 0,
  properties: {
    id: field.id,
    itemId: field.id,
    kind: field.text,
    correct: field.flag,
    at: field.time,
  },
  indexes: [['at'], ['itemId', 'at']],
});
