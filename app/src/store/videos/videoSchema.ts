import { defineSchema, field } from '../defineSchema.ts';

export interface VideoRecord {
  id: string;
  /** A clip is kept from the moment it ends, and joins the grid once the pilot has named it. */
  state: 'unnamed' | 'saved';
  title: string;
  categoryId: string;
  /** A `Files` path, as is `thumbnailPath`. */
  path: string;
  /** Null, like `durationSec`, until the clip has been decoded. */
  thumbnailPath: string | null;
  durationSec: number | null;
  sizeBytes: number;
  createdAt: number;
  updatedAt: number;
}

export const videoSchema = defineSchema<VideoRecord>({
  version: 0,
  properties: {
    id: field.id,
    state: { ...field.id, enum: ['unnamed', 'saved'] },
    title: field.text,
    categoryId: field.id,
    path: field.text,
    thumbnailPath: { type: ['string', 'null'] },
    durationSec: { type: ['number', 'null'] },
    sizeBytes: field.number,
    createdAt: field.time,
    updatedAt: field.time,
  },
  indexes: [
    ['state', 'createdAt'],
    ['categoryId', 'state', 'createdAt'],
  ],
});
