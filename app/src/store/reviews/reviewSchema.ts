import { defineSchema, field } from '../defineSchema.ts';

export interface ReviewRecord {
  id: string;
  /** A card or a procedure. */
  itemId: string;
  kind: 'recall' | 'choice' | 'drill';
  correct: boolean;
  at: number;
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
