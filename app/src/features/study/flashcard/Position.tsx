import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ProgressBar } from '#ui/ProgressBar.tsx';
import { Row, Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';

interface Props {
  label: string;
  /** From zero, and one past the last when the run is over. */
  index: number;
  total: number;
}

export function Position({ label, index, total }: Props): ReactNode {
  const reached = Math.min(index + 1, total);
  return (
    <Row gap="md" style={styles.row}>
      <Text mono aria-live="polite" maxFontSizeMultiplier={1.4}>{`${reached}/${total}`}</Text>
      <Stack grow>
        <ProgressBar label={label} value={total === 0 ? 0 : reached / total} />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { width: '100%', flexShrink: 1 } });
