import { defineSchema, field } from '../defineSchema.ts';

export interface VideoCategoryRecord {
  id: string;
  name: string;
  createdAt: number;
  updatedAt: number;
}

export const videoCategorySchema = defineSchema<VideoCategoryRecord>({
  version: 0,
  properties: { id: field.id, name: field.text, createdAt: field.time, updatedAt: field.time },
});
