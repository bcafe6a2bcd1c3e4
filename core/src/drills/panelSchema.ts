import { z } from 'zod';

import { contentIdSchema } from '../content/deckSchema.ts';
import { positionsSchema } from './procedureSchema.ts';

const text = z.string().min(1);

/** In the units of the panel drawing, with y growing downward. */
const rectSchema = z.strictObject({
  x: z.number(),
  y: z.number(),
  width: z.number().positive(),
  height: z.number().positive(),
});

/** Something on the panel that can be tapped and read about. */
const regionSchema = z.strictObject({
  id: contentIdSchema,
  name: text,
  /** Where it is, in words, for those who cannot see the drawing. */
  place: text,
  about: text,
  source: text,
  /** What the drawing shows that no source confirms. */
  caveat: text.optional(),
  cards: z.array(contentIdSchema),
  /** Whether Find the control asks for it. Never true if its place is inferred. */
  findable: z.boolean(),
  box: rectSchema,
  /** The same thing again, at the other seat or on the other display. */
  twin: rectSchema.optional(),
});

export const panelSchema = z.strictObject({
  bounds: rectSchema,
  groups: z.array(z.strictObject({ name: text, regions: z.array(regionSchema).min(1) })),
});

/** Something that the student works in a drill. */
const controlSchema = z.strictObject({
  id: contentIdSchema,
  name: text,
  closeUp: contentIdSchema.optional(),
  /** Where it is touched on the panel. Empty if it is only in the tray. */
  regions: z.array(contentIdSchema),
  /** Its position in cruise, as the drawing shows it. */
  rest: contentIdSchema.optional(),
  /** Another control whose position decides the right one for this, and so is shown with it. */
  dependsOn: contentIdSchema.optional(),
  positions: z
    .array(z.strictObject({ id: contentIdSchema, label: text, sets: positionsSchema.optional() }))
    .min(2),
});

const closeUpSchema = z.strictObject({ id: contentIdSchema, name: text, box: rectSchema });

export const cockpitSchema = z.strictObject({
  /** Parts of the panel, each small enough for a thumb to work. Every drill opens on the first. */
  closeUps: z.array(closeUpSchema).min(1),
  /** The same for every procedure and step, so that it gives nothing away. */
  tray: z.array(contentIdSchema),
  controls: z.array(controlSchema),
});

/** A part's move from where it was drawn: down, clockwise in degrees, and enlarged. */
const poseSchema = z.strictObject({
  y: z.number().optional(),
  turn: z.number().optional(),
  scaleX: z.number().optional(),
  scaleY: z.number().optional(),
});

/** A piece of the drawing that a control moves, shows or hides. */
const partSchema = z.strictObject({
  control: contentIdSchema,
  box: rectSchema,
  /** Its left edge on the sprite sheet. Null for plain black, which covers a dead display. */
  spriteX: z.number().nullable(),
  /** By the control's position. The part is hidden in a position that has no pose. */
  poses: z.record(contentIdSchema, poseSchema.optional()),
});

export const spriteSheetSchema = z.strictObject({ bounds: rectSchema, parts: z.array(partSchema) });

export type Rect = z.infer<typeof rectSchema>;
export type Region = z.infer<typeof regionSchema>;
export type Panel = z.infer<typeof panelSchema>;
export type Control = z.infer<typeof controlSchema>;
export type CloseUp = z.infer<typeof closeUpSchema>;
export type Cockpit = z.infer<typeof cockpitSchema>;
export type Pose = z.infer<typeof poseSchema>;
export type Part = z.infer<typeof partSchema>;
export type SpriteSheet = z.infer<typeof spriteSheetSchema>;
