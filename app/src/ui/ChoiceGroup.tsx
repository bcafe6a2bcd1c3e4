import type { ReactNode } from 'react';

import { Chip } from './Chip.tsx';
import { Row } from './Stack.tsx';
import { useFontScale } from './theme/useFontScale.ts';

/** Two choices share a row equally, until each would have less than this. */
const NARROWEST_HALF = 120;

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  /** What a screen reader calls the group. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** One of a few choices, all in view. */
export function ChoiceGroup<Value>({ label, choices, value, onChange }: Props<Value>): ReactNode {
  const half = NARROWEST_HALF * useFontScale();
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {choices.map((choice) => (
        <Chip
          key={choice.label}
          role="radio"
          grow
          basis={choices.length === 2 ? half : undefined}
          label={choice.label}
          selected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </Row>
  );
}
