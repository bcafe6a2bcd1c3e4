import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';

import { ChoiceGroup, type Choice } from '#ui/ChoiceGroup.tsx';
import { FieldError } from '#ui/FieldError.tsx';
import type { fieldProps } from '#ui/fieldProps.ts';
import { IconButton } from '#ui/IconButton.tsx';
import { Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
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
      <Stack gap="xs">
        <Text variant="small" strong aria-hidden>
          {input.label}
        </Text>
        <ChoiceGroup
          label={input.label}
          choices={choices}
          value={field.value}
          onChange={field.onChangeText}
        />
        {field.error ? (
          <FieldError message={field.error} />
        ) : (
          <Text variant="caption" tone="muted">
            {input.hint}
          </Text>
        )}
      </Stack>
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
