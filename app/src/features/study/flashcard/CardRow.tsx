import type { Card as StudyCard, CardStatus } from '@checkride/core/study';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '#ui/Badge.tsx';
import { Card } from '#ui/Card.tsx';
import { Row } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { space } from '#ui/theme/tokens.ts';

import { MARKS } from './marks.ts';

/** Room for any built-in answer on a narrow phone: one cut short could mislead. */
const MAX_LINES = 16;

interface Props {
  card: StudyCard;
  /** Small print, such as the card's category. */
  caption?: string;
  status?: CardStatus;
  onPress: () => void;
}

/** Both sides of a card, as an item in a list. */
export function CardRow({ card, caption, status = 'new', onPress }: Props): ReactNode {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Text variant="small" numberOfLines={MAX_LINES}>
        {card.question}
      </Text>
      <Text strong tone="action" numberOfLines={MAX_LINES}>
        {card.answer}
      </Text>
      {caption ? (
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      ) : null}
      {status !== 'new' && (
        <Row>
          <Badge {...MARKS[status]} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs, paddingVertical: space.md } });
