import { z } from 'zod';

const text = z.string().min(1);

/** Progress and reviews refer to content by id, so an id is never changed or reused. */
export const contentIdSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);

const builtInCardSchema = z.strictObject({
  id: contentIdSchema,
  question: text.max(220),
  answer: text.max(220),
  /** One or two sentences on why the answer matters. */
  why: text.max(360),
  /** The document with its revision or date, and the page or paragraph. */
  source: text,
  /** Cards of one family have answers of one kind, which makes them good wrong choices. */
  family: contentIdSchema,
  /** Cards whose answers would be true of this question too, and so are never offered as wrong. */
  alsoTrue: z.array(contentIdSchema).optional(),
  /** What an examiner listens for in an answer with several parts. */
  keyPoints: z.array(text).min(2).optional(),
  appliesTo: z.enum(['both', 'sport', 'private']),
  /** The task in the sport pilot PTS (`I.F`) and in the private pilot ACS (`PA.I.G`). */
  tasks: z.strictObject({
    sport: z.string().regex(/^[IVX]+\.[A-Z]$/),
    private: z.string().regex(/^PA\.[IVX]+\.[A-Z]$/),
  }),
});

export const deckSchema = z.strictObject({
  id: contentIdSchema,
  name: text.max(40),
  cards: z.array(builtInCardSchema).min(1),
});

export type BuiltInCard = z.infer<typeof builtInCardSchema>;
export type BuiltInDeck = z.infer<typeof deckSchema>;
