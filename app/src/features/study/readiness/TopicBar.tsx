import { formatCount } from '@checkride/core/numbers';
import type { Topic } from '@checkride/core/plan';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '#ui/Icon.tsx';
import { Row, Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { radius, space } from '#ui/theme/tokens.ts';
import { Touchable } from '#ui/Touchable.tsx';

import { percent } from './percent.ts';
import { RecallBar } from './RecallBar.tsx';

/** One bar of the chart, which opens practice on its subject. */
export function TopicBar({ topic, onPress }: { topic: Topic; onPress: () => void }): ReactNode {
  const seen = `${formatCount(topic.seen)} of ${formatCount(topic.total)} seen`;
  return (
    <Touchable accessibilityHint="Opens practice" onPress={onPress} style={styles.row}>
      <Row>
        <Stack gap="none" grow>
          <Text variant="small" strong maxFontSizeMultiplier={1.5}>
            {topic.title}
          </Text>
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.5}>
            {topic.code ? `${topic.code} · ${seen}` : seen}
          </Text>
        </Stack>
        <Text mono maxFontSizeMultiplier={1.3}>
          {percent(topic.recall)}
        </Text>
        <Icon icon={ChevronRight} tone="muted" size={20} />
      </Row>
      <RecallBar topic={topic} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
    borderRadius: radius.card,
  },
});
