export { remember, replay, type Memory, type Replay, type Review } from './memory.ts';
export { assessReadiness, type Readiness, type Topic } from './readiness.ts';
export { answerItem, planRun, skipItem, type Run } from './run.ts';
export { totalSeconds, type Item } from './Student.ts';
export { itemsOf, type Syllabus } from './syllabus.ts';
