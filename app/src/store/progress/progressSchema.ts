import { defineSchema, field } from '../defineSchema.ts';

export interface ProgressRecord {
  id: string;
  categoryId: string;
  status: string;
  lastSeenAt: number;
}

export const progressSchema = defineSchema<ProgressRecord>({
  version: 0,
  properties: {
    id: field.id,
    categoryId: field.id,
    status: field.id,
    lastSeenAt: field.time,
  },
  indexes: [['categoryId', 'status']],
});
