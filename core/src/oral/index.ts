export {
  answerQuestion,
  gradeComputed,
  gradeEmergency,
  gradeRecall,
  readReply,
  rightAnswer,
  UNANSWERED,
} from './answers.ts';
export { createOral } from './createOral.ts';
export { debrief, type TaskResult } from './debrief.ts';
export { debriefDocument } from './debriefDocument.ts';
export type { Equipment } from './equipmentSchema.ts';
export type { Checklist, Medical } from './examDay/checklistSchema.ts';
export {
  MEDICALS,
  reviewChecklist,
  type ChecklistEntries,
  type ReviewedItem,
} from './examDay/reviewChecklist.ts';
export type { Answer, ComputedQuestion, Oral, OralLength, OralMaterial, Question } from './Oral.ts';
export { spoken } from './spoken.ts';
