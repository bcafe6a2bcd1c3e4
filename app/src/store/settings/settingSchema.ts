import { defineSchema, field } from '../defineSchema.ts';

export interface SettingRecord {
  id: string;
  json: string;
  /** False for what belongs to this device alone, such as a draft or a place in a deck. */
  backedUp: boolean;
  updatedAt: number;
}

export const settingSchema = defineSchema<SettingRecord>({
  version: 0,
  properties: { id: field.id, json: field.text, backedUp: field.flag, updatedAt: field.time },
});
