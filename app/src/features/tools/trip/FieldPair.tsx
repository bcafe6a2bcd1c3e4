import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '#ui/Stack.tsx';
import { useFontScale } from '#ui/theme/useFontScale.ts';

const LEAST_WIDTH = 150;

/** Two fields side by side, or one above the other where they would be cramped. */
export function FieldPair({ children }: { children: ReactNode }): ReactNode {
  const flexBasis = LEAST_WIDTH * useFontScale();
  return (
    <Row wrap gap="lg" style={styles.row}>
      {Children.map(children, (child) => (
        <View style={[styles.half, { flexBasis }]}>{child}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexShrink: 1 },
});
