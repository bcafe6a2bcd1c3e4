import type { StudyGoal } from '@checkride/core/goal';
import { dayOf, instantOf } from '@checkride/core/time';
import { useEffect } from 'react';

import { usePorts } from '#ports/usePorts.ts';
import { reminderSetting, scheduleReminders } from '#store/reviews/scheduleReminders.ts';
import { readSetting } from '#store/settings/setting.ts';
import { useStoreIfOpen } from '#store/useStore.ts';

import { onceSettled } from './onceSettled.ts';

/** Renews the reminders at launch, and whenever something that they depend on changes. */
export function useRenewedReminders(goal: StudyGoal | undefined, now: number, done: boolean): void {
  const store = useStoreIfOpen();
  const { reminders } = usePorts();
  // This changes with the day, and with the time zone too.
  const midnight = instantOf(dayOf(now));

  useEffect(() => {
    if (!store || !reminders || !goal) return;
    return onceSettled(async () => {
      if (await readSetting(store, reminderSetting)) await scheduleReminders(store, reminders);
    });
  }, [store, reminders, goal, midnight, done]);
}
