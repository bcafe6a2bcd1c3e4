import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { BrowserDateInput } from './dates/BrowserDateInput.tsx';
import type { DateInputProps } from './dates/DateInputProps.ts';
import { PhoneDateInput } from './dates/PhoneDateInput.tsx';
import { Field } from './Field.tsx';
import { IconButton } from './IconButton.tsx';

interface Props extends Pick<DateInputProps, 'label' | 'value' | 'onChange'> {
  mode?: DateInputProps['mode'];
  hint?: string;
  error?: string | undefined;
  /** Says whether a browser's field was left half typed, for a form that must not save it so. */
  onLeave?: (unfinished: boolean) => void;
}

/** A day or a time of day, chosen with the platform's own picker. It may be left empty. */
export function DateField({ mode = 'date', hint, error, onLeave, ...field }: Props): ReactNode {
  const [unfinished, setUnfinished] = useState(false);
  const problem = unfinished && !field.value ? `That is not a whole, real ${mode}.` : error;
  const input: DateInputProps = {
    ...field,
    mode,
    invalid: Boolean(problem),
    trailing: Boolean(field.value) && (
      <IconButton
        icon={X}
        tone="muted"
        label={`Clear ${field.label}`}
        onPress={() => field.onChange(null)}
      />
    ),
  };

  return (
    <Field label={field.label} hint={hint} error={problem}>
      {Platform.OS === 'web' ? (
        <BrowserDateInput
          {...input}
          onLeave={(halfTyped) => {
            setUnfinished(halfTyped);
            onLeave?.(halfTyped);
          }}
        />
      ) : (
        <PhoneDateInput {...input} />
      )}
    </Field>
  );
}
