import { keepUnits } from '#ui/keepUnits.ts';
import { Row, Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { useFontScale } from '#ui/theme/useFontScale.ts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

const LARGE_TEXT = 1.3;

/** Labelled values in two columns, or in one with large text. A null value is left out. */
export function Facts({ facts }: { facts: Record<string, string | null> }): ReactNode {
  const flexBasis = useFontScale() > LARGE_TEXT ? '100%' : '45%';
  return (
    <Row wrap gap="md" style={styles.grid}>
      {Object.entries(facts).map(
        ([label, value]) =>
          value !== null && (
            <Stack key={label} accessible gap="none" style={[styles.fact, { flexBasis }]}>
              <Text variant="caption" tone="muted">
                {label}
              </Text>
              <Text strong>{keepUnits(value)}</Text>
            </Stack>
          ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ grid: { alignItems: 'flex-start' }, fact: { flexGrow: 1 } });
