import {
  MAX_MINUTES,
  minutesNeeded,
  secondsBeforeExam,
  timeLeft,
  type StudyGoal,
} from '@checkride/core/goal';
import type { ReactNode } from 'react';

import { loadWorkload } from '#store/reviews/loadWorkload.ts';
import { useLiveQuery } from '#store/useLiveQuery.ts';
import { Banner } from '#ui/Banner.tsx';
import { Button } from '#ui/Button.tsx';
import { Loaded } from '#ui/Loaded.tsx';

interface Props {
  goal: StudyGoal;
  now: number;
  onUseMinutes: (minutes: number) => void;
}

/** Whether the minutes a day are enough to see everything by the date, and if not, how many are. */
export function Coverage({ goal, now, onUseMinutes }: Props): ReactNode {
  const loading = useLiveQuery(loadWorkload, goal.certificate);
  return (
    <Loaded value={loading}>
      {(workload) => {
        if (workload.unseenItems === 0) {
          return (
            <Banner
              tone="success"
              title="You have seen everything"
              message="All of your time goes to review."
            />
          );
        }
        const unseen = `what you have not seen (${workload.unseenItems.toLocaleString('en-US')} to go)`;
        const needed = minutesNeeded(goal, workload, now);
        if (needed === null) {
          const available = secondsBeforeExam(timeLeft(goal, workload.secondsStudiedToday, now));
          return available >= 2 * workload.unseenSeconds ? (
            <Banner
              tone="success"
              title="Enough time"
              message={`You will get through ${unseen}, with time for review.`}
            />
          ) : (
            <Banner
              title="Just enough time"
              message={`You will get through ${unseen}. More minutes would leave more for review.`}
            />
          );
        }
        return (
          <Banner
            tone="caution"
            title="Not enough time"
            message={`It takes ${needed.toLocaleString('en-US')} minutes a day to get through ${unseen}. Memory items and limitations come first.`}
          >
            {needed <= MAX_MINUTES && (
              <Button
                label={`Use ${needed} minutes`}
                variant="outlined"
                onPress={() => onUseMinutes(needed)}
              />
            )}
          </Banner>
        );
      }}
    </Loaded>
  );
}
