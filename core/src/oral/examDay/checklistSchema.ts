import { z } from 'zod';
import { contentIdSchema } from '../../content/deckSchema.ts';

const text = z.string().min(1);
const medicalSchema = z.enum(['license', 'under40', 'from40', 'basicMed']);

const itemSchema = z.strictObject({
  id: contentIdSchema,
  title: text,
  detail: text,
  source: text,
  appliesTo: z.enum(['both', 'sport', 'private']),
  /** The item is only for applicants who qualify medically in this way. */
  medical: medicalSchema.optional(),
  /** The item lasts this many calendar months from a date. */
  validity: z.strictObject({ dateLabel: text, months: z.int().positive() }).optional(),
  /** The mock examiner asks, by this name, whether the item is still current. */
  spokenAs: text.optional(),
});

export const checklistSchema = z.array(
  z.strictObject({ title: text, items: z.array(itemSchema).min(1) }),
);

export type Medical = z.infer<typeof medicalSchema>;
export type ChecklistItem = z.infer<typeof itemSchema>;
export type Checklist = z.infer<typeof checklistSchema>;
