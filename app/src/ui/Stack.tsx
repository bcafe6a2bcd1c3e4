import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from './theme/tokens.ts';

interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the free space of its parent. */
  grow?: boolean;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
}

export function Stack({ gap = 'md', grow, style, ...props }: StackProps): ReactNode {
  return (
    <View {...props} style={[gap !== 'none' && { gap: space[gap] }, grow && styles.grow, style]} />
  );
}

export function Row({ gap = 'sm', wrap, spread, style, ...props }: RowProps): ReactNode {
  return (
    <Stack
      {...props}
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
