import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';

import { ChoiceGroup, type Choice } from '#ui/ChoiceGroup.tsx';
import { Field } from '#ui/Field.tsx';
import type { fieldProps } from '#ui/fieldProps.ts';
import { IconButton } from '#ui/IconButton.tsx';
import { TextField, type TextFieldProps } from '#ui/TextField.tsx';

export interface FieldSpec {
  input: TextFieldProps;
  initial?: string;
  /** Makes the field a choice among these, with only the input's label and hint. */
  choices?: readonly Choice<string>[];
}

interface Props extends ReturnType<typeof fieldProps> {
  spec: FieldSpec;
  onSubmitEditing: () => void;
}

export function FormField({ spec: { input, choices }, ...field }: Props): ReactNode {
  const [isRevealed, setRevealed] = useState(false);

  if (choices) {
    return (
      <Field label={input.label} hint={input.hint} error={field.error}>
        <ChoiceGroup
          label={input.label}
          choices={choices}
          value={field.value}
          onChange={field.onChangeText}
        />
      </Field>
    );
  }
  if (!input.secureTextEntry) return <TextField {...input} {...field} />;
  return (
    <TextField
      {...input}
      {...field}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          label={isRevealed ? 'Hide what I type' : 'Show what I type'}
          outlined
          onPress={() => setRevealed(!isRevealed)}
        />
      }
    />
  );
}
