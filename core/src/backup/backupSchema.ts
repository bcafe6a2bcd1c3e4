// The backup file's records, as docs/formats.md describes them. They are declared apart from the
// store's schemas, because a file that a user holds must open unchanged in every later release.
import { z } from 'zod';

const id = z.string().min(1).max(128);
const time = z.number().nonnegative();
const count = z.number().nonnegative();
const measured = z.number().nullable();

const batch = <const Kind extends string, Shape extends z.ZodRawShape>(kind: Kind, shape: Shape) =>
  z.object({ kind: z.literal(kind), records: z.array(z.object(shape)) });

export const batchSchema = z.discriminatedUnion('kind', [
  batch('categories', {
    id,
    name: z.string().min(1),
    sortOrder: z.number(),
    createdAt: time,
    updatedAt: time,
  }),
  batch('cards', {
    id,
    categoryId: id,
    question: z.string().min(1),
    answer: z.string().min(1),
    createdAt: time,
    updatedAt: time,
  }),
  batch('progress', {
    id,
    categoryId: id,
    shelf: z.enum(['aircraft', 'oral', 'own']),
    status: z.enum(['new', 'known', 'review']),
    lastSeenAt: time,
  }),
  batch('reviews', {
    id,
    itemId: id,
    kind: z.enum(['recall', 'choice', 'drill']),
    correct: z.boolean(),
    at: time,
  }),
  batch('attempts', {
    id,
    kind: z.enum(['quiz', 'find', 'fly', 'recite', 'oral']),
    subject: z.string(),
    categoryIds: z.array(z.string()),
    total: count,
    correct: count,
    missedIds: z.array(z.string()),
    startedAt: time,
    finishedAt: time,
  }),
  batch('routes', { id, icaoList: z.array(z.string()), createdAt: time }),
  batch('trackPoints', {
    t: z.number(),
    lat: z.number(),
    lon: z.number(),
    altFt: measured,
    gsKt: measured,
    courseDeg: measured,
  }).extend({ trackId: id }),
  batch('tracks', {
    id,
    name: z.string(),
    startedAt: time,
    endedAt: z.number().nullable(),
    distanceNm: count,
    updatedAt: time,
  }),
  batch('settings', {
    id: z.enum(['theme', 'studyGoal', 'trip', 'examDay', 'recentAirports']),
    value: z.json(),
    updatedAt: time,
  }),
]);

/** Some records of one kind: one line of the file. */
export type Batch = z.infer<typeof batchSchema>;
export type Kind = Batch['kind'];
export type BackupRecord<Of extends Kind> = Extract<Batch, { kind: Of }>['records'][number];
