export { describeCountdown } from './describeCountdown.ts';
export { reminderTimes } from './reminderTimes.ts';
export {
  DEFAULT_MINUTES,
  EXTRA_MINUTES,
  MAX_MINUTES,
  type StudyGoal,
  type StudyPlan,
} from './StudyGoal.ts';
export {
  minutesNeeded,
  SECONDS_PER_ANSWER,
  secondsBeforeExam,
  timeLeft,
  type ReviewKind,
  type TimeLeft,
  type Workload,
} from './timeLeft.ts';
