import type { PrimaryKey, RxJsonSchema, TopLevelProperty } from 'rxdb/plugins/core';

/** Common fields. RxDB wants bounds on any field that is indexed, so `id` and `time` have them. */
export const field = {
  id: { type: 'string', maxLength: 128 },
  /** Epoch milliseconds. */
  time: { type: 'integer', minimum: 0, maximum: 8.64e15, multipleOf: 1 },
  text: { type: 'string' },
  texts: { type: 'array', items: { type: 'string' } },
  number: { type: 'number' },
  flag: { type: 'boolean' },
} as const satisfies Record<string, TopLevelProperty>;

/** A schema keyed by `id` in which every field is present: one that may be unknown holds null. */
export function defineSchema<Doc extends { id: string }>(schema: {
  version: number;
  properties: Record<keyof Doc, TopLevelProperty>;
  indexes?: (keyof Doc & string)[][];
}): RxJsonSchema<Doc> {
  return {
    type: 'object',
    primaryKey: 'id' as PrimaryKey<Doc>,
    required: Object.keys(schema.properties) as Extract<keyof Doc, string>[],
    ...schema,
  };
}
