import type { Line } from '@checkride/core/worksheet';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Stack } from '../Stack.tsx';
import { Text } from '../Text.tsx';
import { useFontScale } from '../theme/useFontScale.ts';

/** The least width of a figure in points, and the share of a row that it takes at least. */
const WIDTHS = {
  body: { points: 88, share: '30%' },
  question: { points: 118, share: '45%' },
} as const;

interface Props {
  figures: readonly Line[];
  variant?: keyof typeof WIDTHS;
}

/** Labelled numbers in even columns, which are fewer where the text is large. */
export function Figures({ figures, variant = 'body' }: Props): ReactNode {
  const { points, share } = WIDTHS[variant];
  const size = { width: points * useFontScale(), minWidth: share };
  return (
    <Row wrap gap="md" style={styles.row}>
      {figures.map(({ label, text }) => (
        <Stack key={label} gap="none" accessible style={[styles.figure, size]}>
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
