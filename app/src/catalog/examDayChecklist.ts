import content from '@checkride/content/examDay.json' with { type: 'json' };
import type { Checklist } from '@checkride/core/oral';

/** Importing JSON widens its enums to strings; the content tests check the schema. */
export const examDayChecklist = content as Checklist;
