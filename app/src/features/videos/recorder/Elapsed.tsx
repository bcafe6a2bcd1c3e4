import { formatElapsed, SECOND } from '@checkride/core/time';
import { useState, type ReactNode } from 'react';

import { useNow } from '#ports/useNow.ts';
import { Badge } from '#ui/Badge.tsx';
import { Row } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { makeStyles } from '#ui/theme/makeStyles.ts';
import { radius, space } from '#ui/theme/tokens.ts';

/** The time since it appeared. */
export function Elapsed(): ReactNode {
  const styles = useStyles();
  const now = useNow(SECOND / 4);
  const [startedAt] = useState(now);
  const elapsed = formatElapsed(now - startedAt);
  return (
    <Row accessible role="timer" aria-label={`Recording, ${elapsed}`} style={styles.pill}>
      <Badge label="REC" tone="danger" />
      <Text variant="question" mono>
        {elapsed}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  pill: {
    alignSelf: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}));
