import type { ComponentProps, ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { Field } from './Field.tsx';
import { Row } from './Stack.tsx';
import { Text } from './Text.tsx';
import { makeStyles } from './theme/makeStyles.ts';
import { fonts, radius, space, touch, typeScale } from './theme/tokens.ts';
import { browserFontScale } from './theme/useFontScale.ts';
import { useTheme } from './theme/useTheme.ts';
import { useSize } from './useSize.ts';

export interface TextFieldProps extends ComponentProps<typeof TextInput> {
  label: string;
  /** Keeps the label for screen readers only, as in a search box. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | undefined;
  mono?: boolean;
  /** Shown inside the box, at its end. */
  unit?: string;
  /** Buttons beside the box. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  mono,
  unit,
  trailing,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { name, colors } = useTheme();
  const [unitSize, onUnitLayout] = useSize();
  return (
    <Field label={hideLabel ? undefined : label} hint={hint} error={error}>
      <Row>
        <Row grow>
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            accessibilityHint={error ?? hint}
            keyboardAppearance={name === 'light' ? 'light' : 'dark'}
            placeholderTextColor={colors.muted}
            {...props}
            style={[
              styles.input,
              mono && styles.mono,
              props.multiline && styles.multiline,
              Boolean(error) && styles.invalid,
              unitSize && { paddingRight: unitSize.width },
              style,
            ]}
          />
          {unit ? (
            <View style={styles.unit} onLayout={onUnitLayout}>
              <Text variant="small" tone="muted">
                {unit}
              </Text>
            </View>
          ) : null}
        </Row>
        {trailing}
      </Row>
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touch.minimum,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typeScale.body.fontSize * browserFontScale,
  },
  unit: {
    position: 'absolute',
    right: 0,
    paddingLeft: space.xs,
    paddingRight: space.md,
    pointerEvents: 'none',
  },
  mono: { fontFamily: fonts.mono },
  multiline: { minHeight: 2 * touch.answer, paddingVertical: space.md, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
}));
