import { defineSchema, field } from '../defineSchema.ts';

export interface CategoryRecord {
  id: string;
  name: string;
  sortOrder: number;
  createdAt: number;
  updatedAt: number;
}

export const categorySchema = defineSchema<CategoryRecord>({
  version: 0,
  properties: {
    id: field.id,
    name: field.text,
    sortOrder: field.number,
    createdAt: field.time,
    updatedAt: field.time,
  },
});
