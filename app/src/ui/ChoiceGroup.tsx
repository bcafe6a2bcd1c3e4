import type { ReactNode } from 'react';

import { Chip } from './Chip.tsx';
import { Row } from './Stack.tsx';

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
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {choices.map((choice) => (
        <Chip
          key={choice.label}
          role="radio"
          grow
          label={choice.label}
          selected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </Row>
  );
}
