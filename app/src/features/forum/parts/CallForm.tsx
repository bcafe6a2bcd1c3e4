import type { Problem, Result } from '@checkride/core/contract';
import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { ZodType } from 'zod';

import { Banner } from '#ui/Banner.tsx';
import { Button } from '#ui/Button.tsx';
import { fieldProps } from '#ui/fieldProps.ts';
import { Screen } from '#ui/Screen.tsx';
import { Stack } from '#ui/Stack.tsx';
import { useAction } from '#ui/useAction.ts';

import { isTemporary } from '../data/failures.ts';
import { FormField, type FieldSpec } from './FormField.tsx';

type Typed = Record<string, string>;

interface Props<Values> {
  intro?: ReactNode;
  /** The contract's rules for the fields. */
  schema: ZodType<Values, Typed>;
  fields: Record<keyof Values, FieldSpec>;
  submitLabel: string;
  destructive?: boolean;
  /** Heads a failure that belongs to no field. */
  failureTitle: string;
  onSubmit: (values: Values) => Promise<Result<unknown>>;
  onDone?: (values: Values) => void;
  onChange?: (typed: Typed) => void;
  /** Other ways on, below the fields. */
  children?: ReactNode;
}

/** A screen that is one form for one call, and shows the server's refusal beside its field. */
export function CallForm<Values>(props: Props<Values>): ReactNode {
  const { intro, schema, submitLabel, destructive, failureTitle, children } = props;
  const fields = Object.entries<FieldSpec>(props.fields);
  const [problem, setProblem] = useState<Problem>();
  const form = useForm({
    defaultValues: Object.fromEntries(fields.map(([name, { initial = '' }]) => [name, initial])),
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    listeners: {
      onChange({ formApi }) {
        setProblem(undefined);
        props.onChange?.(formApi.state.values);
      },
    },
    async onSubmit({ value }) {
      const values = schema.parse(value);
      const result = await props.onSubmit(values);
      setProblem(result.ok ? undefined : result.problem);
      if (result.ok) props.onDone?.(values);
      // On a small phone the keyboard would cover the banner.
      else if (!result.problem.field) Keyboard.dismiss();
    },
  });
  const submit = useAction(() => form.handleSubmit(), failureTitle);

  return (
    <Screen
      footer={
        <Button
          label={problem && isTemporary(problem) ? 'Retry' : submitLabel}
          tone={destructive ? 'danger' : 'action'}
          busy={submit.pending}
          onPress={submit.run}
        />
      }
    >
      {intro}
      {fields.map(([name, spec]) => (
        <form.Field key={name} name={name}>
          {(field) => (
            <FormField
              spec={spec}
              {...fieldProps(field)}
              {...(problem?.field === name && { error: problem.message })}
              onSubmitEditing={() => submit.run()}
            />
          )}
        </form.Field>
      ))}
      {problem && !fields.some(([name]) => name === problem.field) && (
        <Banner tone="danger" title={failureTitle} message={withWait(problem)} />
      )}
      <Stack gap="xs">{children}</Stack>
    </Screen>
  );
}

function withWait({ message, retryAfterMs }: Problem): string {
  return retryAfterMs ? `${message} Wait ${Math.ceil(retryAfterMs / 60_000)} min.` : message;
}
