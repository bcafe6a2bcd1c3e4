import { MAX_MINUTES, minutesNeeded, type StudyGoal, type Workload } from '@checkride/core/goal';
import { formatCount } from '@checkride/core/numbers';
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
export function Coverage(props: Props): ReactNode {
  const workload = useLiveQuery(loadWorkload, props.goal.certificate);
  return <Loaded value={workload}>{(data) => <Verdict {...props} workload={data} />}</Loaded>;
}

function Verdict({ goal, now, onUseMinutes, workload }: Props & { workload: Workload }): ReactNode {
  const { unseenItems, unseenSeconds } = workload;
  const unseen = `what you have not seen (${formatCount(unseenItems)} to go)`;
  const forOneLook = minutesNeeded(goal, workload, now);
  const forThreeLooks = minutesNeeded(goal, { ...workload, unseenSeconds: 3 * unseenSeconds }, now);

  if (forOneLook !== null) {
    return (
      <Banner
        tone="caution"
        title="Not enough time"
        message={`It takes ${forOneLook} minutes a day to get through ${unseen}. Memory items and limitations come first.`}
      >
        {forOneLook <= MAX_MINUTES && (
          <Button
            label={`Use ${forOneLook} minutes`}
            variant="outlined"
            onPress={() => onUseMinutes(forOneLook)}
          />
        )}
      </Banner>
    );
  }
  if (forThreeLooks !== null) {
    const message = `You will get through ${unseen}. Going over it twice more would take ${forThreeLooks} minutes a day.`;
    return <Banner title="Just enough time" message={message} />;
  }
  const message =
    unseenItems > 0
      ? `You will get through ${unseen}, with time for review.`
      : 'You have seen everything, so all of it goes to review.';
  return <Banner tone="success" title="Enough time" message={message} />;
}
