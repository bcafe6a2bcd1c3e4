import { readNumber } from '@checkride/core/numbers';
import Diff from 'lucide-react-native/icons/diff';
import type { ReactNode } from 'react';
import { usePorts } from '#ports/usePorts.ts';
import { IconButton } from './IconButton.tsx';
import { TextField, type TextFieldProps } from './TextField.tsx';

/** A sign or a decimal mark that is still waiting for its digits. */
const UNFINISHED = /^\s*[-+−]?[.,]?$/;
const MINUS = /^\s*[-−–]\s*/;

interface Props extends TextFieldProps {
  /** The text as typed. `readNumber` turns it into a number. */
  value: string;
  onChangeText: (text: string) => void;
  /** Adds a button for the minus sign, which phones' number pads lack. */
  signed?: boolean;
}

function flipSign(text: string): string {
  return MINUS.test(text) ? text.replace(MINUS, '') : text.replace(/^\s*\+?/, '-');
}

/** A box for a number. Unless given an `error`, it says itself why its text is not one. */
export function NumberField({ signed, error, trailing, ...props }: Props): ReactNode {
  const { label, value, onChangeText } = props;
  const reading = readNumber(value, usePorts().system.locale);
  const unreadable = reading.kind === 'invalid' && !UNFINISHED.test(value);
  return (
    <TextField
      mono
      inputMode="decimal"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      {...props}
      error={error ?? (unreadable ? reading.message : undefined)}
      trailing={
        <>
          {signed && (
            <IconButton
              icon={Diff}
              label={`Change the sign of ${label}`}
              outlined
              onPress={() => onChangeText(flipSign(value))}
            />
          )}
          {trailing}
        </>
      }
    />
  );
}
