export { remember, replay, type Memory, type Replay, type Review } from './memory.ts';
export { answerItem, planRun, skipItem, type Run } from './run.ts';
export type { Item, Student, TimeLeft } from './Student.ts';
export {
  minutesNeeded,
  SECONDS_PER_ANSWER,
  secondsBeforeExam,
  timeLeft,
  totalSeconds,
} from './timeLeft.ts';
