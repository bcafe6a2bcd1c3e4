import { describeCountdown, reminderTimes, timeLeft } from '@checkride/core/goal';
import { dayOf } from '@checkride/core/time';
import { firstValueFrom } from 'rxjs';

import type { ReminderScheduler } from '#ports/Reminders.ts';

import { readSetting, type Setting } from '../settings/setting.ts';
import type { Store } from '../Store.ts';
import { watchStudyDay } from './studyDay.ts';

/** `HH:mm`, or null for no reminder. It stays with this phone, like the permission that it needs. */
export const reminderSetting: Setting<string | null> = {
  key: 'reminderTime',
  fallback: null,
  backedUp: false,
};

/** Makes the phone's reminders match the plan as it now stands. */
export async function scheduleReminders(store: Store, reminders: ReminderScheduler): Promise<void> {
  const now = store.now();
  const timeOfDay = await readSetting(store, reminderSetting);
  const { goal, secondsStudied } = await firstValueFrom(watchStudyDay(store, dayOf(now)));
  const time = timeLeft(goal, secondsStudied, now);
  await reminders.replaceAll(
    (timeOfDay === null ? [] : reminderTimes(timeOfDay, time, now)).map(({ at, daysToExam }) => ({
      at,
      title: daysToExam === null ? 'Time to study' : describeCountdown(daysToExam),
      body: `Today’s ${time.secondsPerDay / 60} minutes of cards and drills are ready.`,
    })),
  );
}
