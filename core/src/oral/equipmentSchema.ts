import { z } from 'zod';

/**
 * The items of the handbook's equipment list whose failure has one answer. The radio and the
 * transponder are left out, because the airspace decides whether they are needed.
 */
export const equipmentSchema = z
  .array(
    z.strictObject({
      /** As it is said in a sentence: "the landing light is inoperative". */
      name: z.string().min(1),
      required: z.enum(['always', 'night', 'never']),
      source: z.string().min(1),
    }),
  )
  .min(1);

export type Equipment = z.infer<typeof equipmentSchema>[number];
