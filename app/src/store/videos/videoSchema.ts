import { defineSchema, field } from '../defineSchema.ts';

export interface VideoRecord {
  id: string;
  createdAt: number;
}

export const videoSchema = defineSchema<VideoRecord>({
  version: 0,
  properties: { id: field.id, createdAt: field.time },
});
