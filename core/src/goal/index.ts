export { daysToExam } from './daysToExam.ts';
export { DEFAULT_MINUTES, MAX_MINUTES, type StudyGoal } from './StudyGoal.ts';
