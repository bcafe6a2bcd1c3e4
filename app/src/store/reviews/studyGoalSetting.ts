import type { StudyGoal } from '@checkride/core/goal';

import type { Setting } from '../settings/setting.ts';

export const studyGoalSetting: Setting<StudyGoal> = {
  key: 'studyGoal',
  fallback: { certificate: null, examDate: null, minutesPerDay: null },
  backedUp: true,
};
