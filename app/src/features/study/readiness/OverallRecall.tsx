import { formatDate } from '@checkride/core/time';
import type { ReactNode } from 'react';

import type { ReadinessReport } from '#store/reviews/loadReadiness.ts';
import { Card } from '#ui/Card.tsx';
import { Row } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';

import { percent } from './percent.ts';
import { RecallBar, RecallLegend } from './RecallBar.tsx';

export function OverallRecall({ report }: { report: ReadinessReport }): ReactNode {
  const { overall, goal, daysToExam } = report;
  const when =
    goal.examDate && daysToExam !== null ? `on ${formatDate(goal.examDate)}` : 'in a week';
  return (
    <Card>
      <Text role="heading" aria-level={2} strong>{`Expected recall ${when}`}</Text>
      <Row spread wrap>
        <Text testID="overall-recall" variant="readout">
          {percent(overall.recall)}
        </Text>
        <Text tone="muted">{`${overall.seen} of ${overall.total} seen`}</Text>
      </Row>
      <RecallBar topic={overall} />
      <RecallLegend />
      <Text variant="caption" tone="muted">
        An estimate of how much of this app’s material you would recall with no more study. What you
        have not seen counts as unknown. Your instructor decides when you are ready.
      </Text>
    </Card>
  );
}
