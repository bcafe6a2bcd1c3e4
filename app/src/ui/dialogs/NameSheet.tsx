import { revalidateLogic, useForm, type StandardSchemaV1 } from '@tanstack/react-form';
import type { ReactNode } from 'react';

import { Button } from '../Button.tsx';
import { fieldProps } from '../fieldProps.ts';
import { TextField } from '../TextField.tsx';
import { useAction } from '../useAction.ts';
import { Sheet } from './Sheet.tsx';

interface Props {
  title: string;
  label: string;
  initialName?: string;
  /** The name's rules, such as a zod schema. */
  schema: StandardSchemaV1<string, unknown>;
  /** Gets the trimmed name. The sheet closes when this succeeds, and stays if it fails. */
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
}

/** Names or renames something. */
export function NameSheet({
  title,
  label,
  initialName = '',
  schema,
  onSave,
  onClose,
}: Props): ReactNode {
  const form = useForm({
    defaultValues: { name: initialName },
    validationLogic: revalidateLogic(),
    async onSubmit({ value }) {
      await onSave(value.name.trim());
      onClose();
    },
  });
  const save = useAction(() => form.handleSubmit(), 'That could not be saved.');

  return (
    <Sheet title={title} onClose={onClose} persistent>
      <form.Field name="name" validators={{ onDynamic: schema }}>
        {(field) => (
          <TextField
            {...fieldProps(field)}
            label={label}
            autoFocus
            returnKeyType="done"
            onSubmitEditing={() => save.run()}
          />
        )}
      </form.Field>
      <Button label="Save" busy={save.pending} onPress={save.run} />
    </Sheet>
  );
}
