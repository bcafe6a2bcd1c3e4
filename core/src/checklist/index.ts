export { type Checklist, type ChecklistMark, layOutChecklist } from './layOutChecklist.ts';
