import content from '@checkride/content/aircraft/cessna-162/procedures.json' with { type: 'json' };
import type { Procedure } from '@checkride/core/drills';

/** The memory items, in the handbook's order. */
export const procedures: readonly Procedure[] = content;

export function findProcedure(id: string): Procedure | undefined {
  return procedures.find((procedure) => procedure.id === id);
}
