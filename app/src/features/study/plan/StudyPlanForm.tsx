import type { Certificate } from '@checkride/core/content';
import { DEFAULT_MINUTES, type StudyPlan } from '@checkride/core/goal';
import { goalFormSchema } from '@checkride/core/goalForm';
import { dayOf, MINUTE } from '@checkride/core/time';
import { revalidateLogic, useForm, useStore as useFormState } from '@tanstack/react-form';
import { useState, type ReactNode } from 'react';

import { useNow } from '#ports/useNow.ts';
import { usePorts } from '#ports/usePorts.ts';
import { saveStudyPlan } from '#store/reviews/studyPlan.ts';
import { useStore } from '#store/useStore.ts';
import { Button } from '#ui/Button.tsx';
import { ChoiceGroup, type Choice } from '#ui/ChoiceGroup.tsx';
import { DateField } from '#ui/DateField.tsx';
import { Field } from '#ui/Field.tsx';
import { fieldProps } from '#ui/fieldProps.ts';
import { NumberField } from '#ui/NumberField.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Text } from '#ui/Text.tsx';
import { useAction } from '#ui/useAction.ts';
import { useAppNavigation } from '#ui/useAppNavigation.ts';
import { useFormExit } from '#ui/useFormExit.ts';

import { Coverage } from './Coverage.tsx';
import { ReminderField } from './ReminderField.tsx';

const CERTIFICATES: Choice<Certificate | null>[] = [
  { value: 'sport', label: 'Sport' },
  { value: 'private', label: 'Private' },
  { value: null, label: 'Not sure' },
];

export function StudyPlanForm({ saved }: { saved: StudyPlan }): ReactNode {
  const navigation = useAppNavigation();
  const store = useStore();
  const { reminders, system } = usePorts();
  const now = useNow(MINUTE);
  const schema = goalFormSchema(dayOf(now), system.locale);
  const [done, setDone] = useState(false);

  const form = useForm({
    defaultValues: { ...saved, minutesPerDay: saved.minutesPerDay?.toString() ?? '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    async onSubmit({ value }) {
      await saveStudyPlan(store, reminders, schema.parse(value));
      setDone(true);
    },
  });
  const save = useAction(() => form.handleSubmit(), 'Your plan could not be saved.');
  const draft = schema.safeParse(useFormState(form.store, ({ values }) => values)).data;
  const untouched = useFormState(form.store, ({ isDefaultValue }) => isDefaultValue);

  useFormExit({ changed: !untouched, done }, () => navigation.goBack());

  return (
    <Screen footer={<Button label="Save" busy={save.pending} onPress={save.run} />}>
      <Text tone="muted">
        Each day’s cards and drills are picked to fit this plan. All of it is optional.
      </Text>
      <form.Field name="certificate">
        {({ state, handleChange }) => (
          <Field
            label="Certificate"
            hint={
              state.value
                ? `You will see the rules and standards for ${state.value} pilots.`
                : 'You will see only what holds for both.'
            }
          >
            <ChoiceGroup
              label="Certificate"
              choices={CERTIFICATES}
              value={state.value}
              onChange={handleChange}
            />
          </Field>
        )}
      </form.Field>
      <form.Field name="examDate">
        {({ state, handleChange }) => (
          <DateField
            label="Checkride date"
            value={state.value}
            error={state.meta.errors[0]?.message}
            // Empty text, unlike null, fails the form's rules.
            onLeave={(unfinished) => handleChange(unfinished ? '' : state.value || null)}
            onChange={handleChange}
          />
        )}
      </form.Field>
      <form.Field name="minutesPerDay">
        {(field) => (
          <NumberField
            {...fieldProps(field)}
            label="Minutes a day"
            inputMode="numeric"
            placeholder={String(DEFAULT_MINUTES)}
            hint="A minute is about three cards, or one emergency drill."
            onSubmitEditing={() => save.run()}
          />
        )}
      </form.Field>
      {draft?.examDate ? (
        <Coverage
          goal={draft}
          now={now}
          onUseMinutes={(minutes) => form.setFieldValue('minutesPerDay', String(minutes))}
        />
      ) : null}
      {reminders ? (
        <form.Field name="reminderTime">
          {({ state, handleChange }) => (
            <ReminderField reminders={reminders} time={state.value} onChange={handleChange} />
          )}
        </form.Field>
      ) : null}
    </Screen>
  );
}
