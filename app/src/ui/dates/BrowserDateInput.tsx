import type { ReactNode } from 'react';

import { Row } from '../Stack.tsx';
import { fonts, radius, space, touch, typeScale } from '../theme/tokens.ts';
import { browserFontScale } from '../theme/useFontScale.ts';
import { useTheme } from '../theme/useTheme.ts';
import type { DateInputProps } from './DateInputProps.ts';

/** A date cannot wrap, and beyond this its year is cut off on a narrow phone. */
const MAX_FONT_SCALE = 1.6;

interface Props extends DateInputProps {
  /** A browser reports a half-typed or impossible date as empty, so this tells the two apart. */
  onLeave: (unfinished: boolean) => void;
}

export function BrowserDateInput({
  label,
  mode,
  value,
  onChange,
  invalid,
  trailing,
  onLeave,
}: Props): ReactNode {
  const { name, colors } = useTheme();
  return (
    <Row>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        // Without a limit, the year takes six digits.
        max={mode === 'date' ? '9999-12-31' : undefined}
        value={value ?? ''}
        onChange={({ target }) => onChange(target.value || null)}
        onBlur={({ target }) => onLeave(target.validity.badInput)}
        style={{
          boxSizing: 'border-box',
          flex: 1,
          minWidth: 0,
          minHeight: touch.minimum,
          paddingInline: space.md,
          paddingBlock: space.sm,
          borderRadius: radius.control,
          border: `1px solid ${invalid ? colors.danger : colors.outline}`,
          backgroundColor: colors.card,
          color: value ? colors.text : colors.muted,
          colorScheme: name === 'light' ? 'light' : 'dark',
          fontFamily: fonts.regular,
          fontSize: typeScale.body.fontSize * Math.min(browserFontScale, MAX_FONT_SCALE),
        }}
      />
      {trailing}
    </Row>
  );
}
