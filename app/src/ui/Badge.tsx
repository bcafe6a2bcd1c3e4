import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type Glyph } from './Icon.tsx';
import { Row } from './Stack.tsx';
import { Text } from './Text.tsx';
import type { Tone } from './theme/themes.ts';
import { radius, space } from './theme/tokens.ts';
import { useTheme } from './theme/useTheme.ts';

interface Props {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}

export function Badge({ label, tone = 'muted', icon }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[tone] }]}>
      {icon && <Icon icon={icon} tone="card" size={14} />}
      <Text variant="caption" strong tone="card" style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
