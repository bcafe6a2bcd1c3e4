import type { Line } from '@checkride/core/worksheet';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Stack } from '../Stack.tsx';
import { Text } from '../Text.tsx';
import { useFontScale } from '../theme/useFontScale.ts';

const LEAST_WIDTH = { body: 96, question: 120 };

interface Props {
  figures: readonly Line[];
  variant?: keyof typeof LEAST_WIDTH;
}

/** Labelled numbers side by side, as many to a row as fit. */
export function Figures({ figures, variant = 'body' }: Props): ReactNode {
  const minWidth = LEAST_WIDTH[variant] * useFontScale();
  return (
    <Row wrap gap="md" style={styles.row}>
      {figures.map(({ label, text }) => (
        <Stack key={label} gap="none" accessible style={[styles.figure, { minWidth }]}>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
          <Text variant={variant} strong>
            {text}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  figure: { maxWidth: '100%' },
});
