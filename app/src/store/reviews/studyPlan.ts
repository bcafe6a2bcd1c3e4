import type { StudyPlan } from '@checkride/core/goal';

import type { Reminders } from '#ports/Reminders.ts';

import { readSetting, writeSetting } from '../settings/setting.ts';
import type { Store } from '../Store.ts';
import { reminderSetting, scheduleReminders } from './scheduleReminders.ts';
import { studyGoalSetting } from './studyGoalSetting.ts';

export async function loadStudyPlan(store: Store): Promise<StudyPlan> {
  const goal = await readSetting(store, studyGoalSetting);
  return { ...goal, reminderTime: await readSetting(store, reminderSetting) };
}

export async function saveStudyPlan(
  store: Store,
  reminders: Reminders,
  { reminderTime, ...goal }: StudyPlan,
): Promise<void> {
  await writeSetting(store, studyGoalSetting, goal);
  if (!reminders) return;
  await writeSetting(store, reminderSetting, reminderTime);
  await scheduleReminders(store, reminders);
}
