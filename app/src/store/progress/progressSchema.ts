import type { CardStatus, Shelf } from '@checkride/core/study';

import { defineSchema, field } from '../defineSchema.ts';

/** Kept apart from the cards, so that an update can correct a card and leave its status alone. */
export interface ProgressRecord {
  /** The card's id. A card without a record is new. */
  id: string;
  categoryId: string;
  shelf: Shelf;
  status: CardStatus;
  lastSeenAt: number;
}

export const progressSchema = defineSchema<ProgressRecord>({
  version: 0,
  properties: {
    id: field.id,
    categoryId: field.id,
    shelf: field.id,
    status: field.id,
    lastSeenAt: field.time,
  },
  indexes: [
    ['categoryId', 'status'],
    ['shelf', 'status'],
  ],
});
