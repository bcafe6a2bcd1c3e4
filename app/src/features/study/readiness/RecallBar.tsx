import type { Topic } from '@checkride/core/plan';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { makeStyles } from '#ui/theme/makeStyles.ts';
import { space } from '#ui/theme/tokens.ts';

const PARTS = [
  { key: 'recalled', label: 'Recalled' },
  { key: 'forgotten', label: 'Forgotten' },
  { key: 'unseen', label: 'Unseen' },
] as const;

/** The figures beside it say the same, so screen readers pass it over. */
export function RecallBar({ topic: { recall, seen, total } }: { topic: Topic }): ReactNode {
  const styles = useStyles();
  const shares = { recalled: recall, forgotten: seen / total - recall, unseen: 1 - seen / total };
  return (
    <View aria-hidden style={styles.bar}>
      {PARTS.filter(({ key }) => shares[key] > 0).map(({ key }) => (
        <View key={key} style={[styles.part, styles[key], { flexGrow: 100 * shares[key] }]} />
      ))}
    </View>
  );
}

export function RecallLegend(): ReactNode {
  const styles = useStyles();
  return (
    <Row aria-hidden wrap gap="md">
      {PARTS.map(({ key, label }) => (
        <Row key={key} gap="xs">
          <View style={[styles.part, styles[key], styles.swatch]} />
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

// Solid, outlined and faint, so that the parts differ in more than colour.
const useStyles = makeStyles((colors) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 2, height: 10 },
  part: { height: 10, borderRadius: 3 },
  recalled: { backgroundColor: colors.action },
  forgotten: { borderWidth: 1.5, borderColor: colors.caution },
  unseen: { backgroundColor: colors.hairline },
  swatch: { width: space.md },
}));
