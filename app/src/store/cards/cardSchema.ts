import { defineSchema, field } from '../defineSchema.ts';

export interface CardRecord {
  id: string;
  categoryId: string;
  question: string;
  answer: string;
  createdAt: number;
  updatedAt: number;
}

export const cardSchema = defineSchema<CardRecord>({
  version: 0,
  properties: {
    id: field.id,
    categoryId: field.id,
    question: field.text,
    answer: field.text,
    createdAt: field.time,
    updatedAt: field.time,
  },
  indexes: [['categoryId', 'createdAt']],
});
