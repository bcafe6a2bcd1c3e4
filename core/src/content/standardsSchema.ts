import { z } from 'zod';

const text = z.string().min(1);

const taskSchema = z.strictObject({
  /** As cards name it: `I.F` in the sport pilot PTS, `PA.I.G` in the private pilot ACS. */
  code: z.string().regex(/^(PA\.)?[IVX]+\.[A-Z]$/),
  title: text,
  /** The title of the task's area of operation. */
  area: text,
  /** Whether the examiner covers the task by questions on the ground, not by having it flown. */
  ground: z.boolean(),
});

const standardSchema = z.strictObject({
  name: text,
  /** The FAA's number for the edition in force, and its date. */
  document: text,
  /** The single-engine land tasks, in the standard's order. */
  tasks: z.array(taskSchema).min(1),
});

export const standardsSchema = z.strictObject({ sport: standardSchema, private: standardSchema });

export type StandardTask = z.infer<typeof taskSchema>;
export type Standard = z.infer<typeof standardSchema>;
