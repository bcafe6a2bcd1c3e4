import type { Tally } from '@checkride/core/study';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListGroup } from '#ui/ListGroup.tsx';
import { Row, Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { radius, space } from '#ui/theme/tokens.ts';
import { Touchable } from '#ui/Touchable.tsx';

import { countCards } from './countCards.ts';
import { TallyBar } from './TallyBar.tsx';

interface Props {
  name: string;
  progress: Tally;
  onPress: () => void;
  /** A button of its own beside the row. */
  action?: ReactNode;
}

export function DeckRow({ name, progress, onPress, action }: Props): ReactNode {
  const count = countCards(progress.total);
  return (
    <ListGroup>
      <Row gap="none">
        <Touchable onPress={onPress} style={styles.main}>
          <Text strong>{name}</Text>
          <Row gap="md">
            <Stack grow>
              <TallyBar progress={progress} />
            </Stack>
            <Text variant="caption" tone="muted">
              {count}
            </Text>
          </Row>
        </Touchable>
        {action}
      </Row>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  main: {
    flex: 1,
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
});
