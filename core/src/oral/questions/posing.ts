import type { Certificate } from '../../content/index.ts';
import type { Random } from '../../random/index.ts';
import { round } from '../../worksheet/index.ts';
import type { ComputedQuestion, Expected, OralMaterial, Scale } from '../Oral.ts';
import type { Scenario } from '../scenario/drawScenario.ts';

export interface Examination extends OralMaterial {
  scenario: Scenario;
  certificate: Certificate;
  random: Random;
}

export type Posed = Omit<ComputedQuestion, 'kind' | 'id' | 'task'>;

const SCALES = {
  fuel: { unit: 'gal', min: 0, max: 99 },
  wind: { unit: 'kt', min: 0, max: 99 },
  distance: { unit: 'ft', min: 100, max: 20_000 },
  altitude: { unit: 'ft', min: -15_000, max: 20_000 },
} satisfies Record<string, Scale>;

/** A figure, with how far under and over it careful work on paper may land. */
export function expectNumber(
  value: number,
  scale: keyof typeof SCALES,
  { under, over }: { under: number; over: number },
): Expected {
  return {
    kind: 'number',
    scale: SCALES[scale],
    value,
    min: round(value - under, 1),
    max: round(value + over, 1),
  };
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
