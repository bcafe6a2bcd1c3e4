import type { Certificate } from '@checkride/core/content';

import type { Setting } from '../settings/setting.ts';

export interface StudyGoal {
  certificate: Certificate | null;
  /** A calendar day, `YYYY-MM-DD`, wherever the pilot is. */
  examDate: string | null;
  minutesPerDay: number | null;
}

export const studyGoalSetting: Setting<StudyGoal> = {
  key: 'studyGoal',
  fallback: { certificate: null, examDate: null, minutesPerDay: null },
  backedUp: true,
};
