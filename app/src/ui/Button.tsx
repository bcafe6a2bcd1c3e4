import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type Glyph } from './Icon.tsx';
import { Text } from './Text.tsx';
import { radius, space, touch } from './theme/tokens.ts';
import { useTheme } from './theme/useTheme.ts';
import { Touchable } from './Touchable.tsx';

/** Any larger, and a footer of two buttons would leave a small phone little room for the rest. */
const MAX_FONT_SCALE = 1.5;

interface Props {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'plain';
  tone?: 'action' | 'danger' | 'success' | 'caution';
  size?: keyof typeof touch;
  icon?: Glyph;
  disabled?: boolean;
  busy?: boolean;
  /** Shares the free width of a row. */
  grow?: boolean;
  'aria-label'?: string;
}

export function Button({
  label,
  variant = 'filled',
  tone = 'action',
  size = 'minimum',
  icon,
  busy,
  grow,
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  const ink = variant === 'filled' ? 'card' : tone;
  return (
    <Touchable
      {...props}
      aria-busy={busy}
      style={[
        styles.button,
        { minHeight: touch[size] },
        variant === 'filled' && { backgroundColor: colors[tone] },
        variant === 'outlined' && { borderColor: colors.outline, backgroundColor: colors.card },
        grow && styles.grow,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} tone={ink} size={size === 'flight' ? 28 : 20} />
      )}
      <Text
        variant={size === 'flight' ? 'question' : 'body'}
        strong
        center
        tone={ink}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
});
