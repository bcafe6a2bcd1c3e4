import type { Card as StudyCard } from '@checkride/core/study';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, type ViewProps } from 'react-native';

import { Card } from '#ui/Card.tsx';
import { SourceNote } from '#ui/SourceNote.tsx';
import { Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';

interface Props extends Pick<ViewProps, 'onLayout'> {
  card: StudyCard;
  correct: boolean;
}

export function Feedback({ card, correct, onLayout }: Props): ReactNode {
  const verdict = correct ? 'Correct' : 'Incorrect. The right answer is:';
  const spoken = correct ? verdict : `${verdict} ${card.answer}`;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken]);

  return (
    <Card onLayout={onLayout}>
      <Stack gap="xs">
        <Text role="alert" strong tone={correct ? 'success' : 'danger'}>
          {verdict}
        </Text>
        {!correct && <Text strong>{card.answer}</Text>}
        {card.why ? <Text variant="small">{card.why}</Text> : null}
      </Stack>
      {card.source ? <SourceNote source={card.source} /> : null}
    </Card>
  );
}
