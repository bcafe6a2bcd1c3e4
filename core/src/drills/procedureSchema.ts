import { z } from 'zod';

import { contentIdSchema, deckSchema } from '../content/deckSchema.ts';

const text = z.string().min(1);

/** One thing that the student does in a drill: a control, put in one of its positions. */
const moveSchema = z.strictObject({ control: contentIdSchema, position: contentIdSchema });

const stepSchema = z.strictObject({
  /** Absent on the steps that come before the checklist divides. */
  branch: contentIdSchema.optional(),
  /** The handbook's own number. Alternative branches reuse numbers. */
  number: z.int().positive(),
  control: text,
  action: text,
  detail: text.optional(),
  /** Bold in the handbook: an immediate action to know by heart. */
  memory: z.boolean(),
  /** An unnumbered remark that the handbook prints after this step. */
  note: text.optional(),
  /** Any one of these carries the step out. The first is the model answer. */
  moves: z.array(moveSchema).min(1),
});

const branchSchema = z.strictObject({
  id: contentIdSchema,
  /** The branch that this one continues. Branches with the same `after` are alternatives. */
  after: contentIdSchema.optional(),
  /** The heading on the checklist. */
  condition: text,
  /** What a drill says on taking the branch. */
  announcement: text,
});

/** A position for each control that is named. */
export const positionsSchema = z.record(contentIdSchema, contentIdSchema.optional());

export const procedureSchema = z.strictObject({
  id: contentIdSchema,
  title: text,
  subtitle: text,
  source: text,
  tasks: deckSchema.shape.cards.element.shape.tasks,
  /** What a drill announces. It settles whatever a step depends on, such as the flap setting. */
  situation: text,
  /** The controls that the situation finds away from their resting positions. */
  start: positionsSchema,
  branches: z.array(branchSchema),
  /** In the handbook's order, with the branches one after another. */
  steps: z.array(stepSchema).min(1),
  notes: z.array(text),
});

export type Move = z.infer<typeof moveSchema>;
export type Step = z.infer<typeof stepSchema>;
export type Branch = z.infer<typeof branchSchema>;
export type Positions = z.infer<typeof positionsSchema>;
export type Procedure = z.infer<typeof procedureSchema>;
