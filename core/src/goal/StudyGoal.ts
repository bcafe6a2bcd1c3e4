import type { Certificate } from '../content/index.ts';

export interface StudyGoal {
  certificate: Certificate | null;
  /** A calendar day, `YYYY-MM-DD`, wherever the pilot is. */
  examDate: string | null;
  minutesPerDay: number | null;
}

export const DEFAULT_MINUTES = 15;
export const MAX_MINUTES = 240;
