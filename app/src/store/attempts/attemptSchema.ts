import { defineSchema, field } from '../defineSchema.ts';

/** A finished quiz, cockpit drill or mock oral. */
export interface AttemptRecord {
  id: string;
  kind: 'quiz' | 'find' | 'fly' | 'recite' | 'oral';
  /** What makes attempts of a kind comparable, such as a procedure and how much of it was flown. */
  subject: string;
  categoryIds: string[];
  total: number;
  correct: number;
  missedIds: string[];
  startedAt: number;
  finishedAt: number;
}

export const attemptSchema = defineSchema<AttemptRecord>({
  version: 0,
  properties: {
    id: field.id,
    kind: field.id,
    subject: field.id,
    categoryIds: field.texts,
    total: field.number,
    correct: field.number,
    missedIds: field.texts,
    startedAt: field.time,
    finishedAt: field.time,
  },
  indexes: [
    ['kind', 'finishedAt'],
    ['kind', 'subject'],
  ],
});
