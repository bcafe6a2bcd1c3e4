import type { Certificate } from '../../content/index.ts';
import type { Random } from '../../random/index.ts';
import { round } from '../../worksheet/index.ts';
import type { ComputedQuestion, Expected, OralMaterial } from '../Oral.ts';
import type { Scenario } from '../scenario/drawScenario.ts';

export interface Examination extends OralMaterial {
  scenario: Scenario;
  certificate: Certificate;
  random: Random;
}

export type Posed = Omit<ComputedQuestion, 'kind' | 'id' | 'task'>;

/** A figure, with how far under and over it careful work on paper may land. */
export function expectNumber(
  value: number,
  unit: string,
  { under, over }: { under: number; over: number },
): Expected {
  return { kind: 'number', unit, value, min: round(value - under, 1), max: round(value + over, 1) };
}

/** The choices in their written order, and the key of the right one. */
export function expectChoice<Key extends string>(
  choices: Record<Key, string>,
  right: Key,
): Expected {
  return {
    kind: 'choice',
    choices: Object.values(choices),
    right: Object.keys(choices).indexOf(right),
  };
}
