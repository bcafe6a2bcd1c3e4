import { useEffect, useRef, useState, type ComponentProps, type ComponentRef } from 'react';
import type { TextInput } from 'react-native';

import type { NumberField } from '#ui/NumberField.tsx';

/** Long enough that `17` is not called too light on its way to being `170`. */
const TYPING_PAUSE_MS = 900;

type FieldProps = Pick<
  ComponentProps<typeof NumberField>,
  'ref' | 'value' | 'error' | 'onChangeText' | 'onBlur'
>;

export interface Fields<Name extends string> {
  propsOf: (name: Name) => FieldProps;
  /** Messages are showing for blank fields too. */
  checked: boolean;
  /** Shows every message, and moves to the first field that has one. */
  check: () => void;
}

/** Ties number fields to a form's text and messages, and decides when each message shows. */
export function useFields<Name extends string>(
  texts: Record<Name, string>,
  errors: Partial<Record<NoInfer<Name>, string>> | undefined,
  onChange: (name: Name, text: string) => void,
): Fields<Name> {
  const inputs = useRef(new Map<string, ComponentRef<typeof TextInput> | null>());
  const [checked, setChecked] = useState(false);
  const [touched, setTouched] = useState<Partial<Record<Name, true>>>({});
  const [typing, setTyping] = useState<{ name: Name } | null>(null);

  useEffect(() => {
    if (!typing) return;
    const timer = setTimeout(() => setTyping(null), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typing]);

  const showsError = (name: Name) =>
    typing?.name !== name && (checked || touched[name] || texts[name] !== '');

  return {
    checked,
    check() {
      setChecked(true);
      setTyping(null);
      inputs.current.get(Object.keys(errors ?? {})[0] ?? '')?.focus();
    },
    propsOf: (name) => ({
      ref: (input) => void inputs.current.set(name, input),
      value: texts[name],
      error: showsError(name) ? errors?.[name] : undefined,
      onBlur: () => setTyping(null),
      onChangeText(text) {
        setTyping({ name });
        setTouched({ ...touched, [name]: true });
        onChange(name, text);
      },
    }),
  };
}
