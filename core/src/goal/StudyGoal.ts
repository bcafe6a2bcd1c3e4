import type { Certificate } from '../content/index.ts';

export interface StudyGoal {
  certificate: Certificate | null;
  /** A calendar day, `YYYY-MM-DD`, wherever the pilot is. */
  examDate: string | null;
  minutesPerDay: number | null;
}

export interface StudyPlan extends StudyGoal {
  /** `HH:mm`, or null for no reminder. */
  reminderTime: string | null;
}

export const DEFAULT_MINUTES = 15;
export const MAX_MINUTES = 240;
/** How long a run is once the day's time has been used. */
export const EXTRA_MINUTES = 5;
