import { defineSchema, field } from '../defineSchema.ts';

export interface CategoryRecord {
  id: string;
  name: string;
  sortOrder: number;
  /** Kept by `recountCards`, so that listing categories never reads their cards. */
  cardCount: number;
  createdAt: number;
  updatedAt: number;
}

export const categorySchema = defineSchema<CategoryRecord>({
  version: 0,
  properties: {
    id: field.id,
    name: field.text,
    sortOrder: field.number,
    cardCount: field.number,
    createdAt: field.time,
    updatedAt: field.time,
  },
});
