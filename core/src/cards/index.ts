export type { CardSheet, Problem } from './CardSheet.ts';
export { MAX_PACKAGE_BYTES, MAX_TEXT_BYTES, NOT_UTF8, refuseLargerThan } from './limits.ts';
export { planImport, type ImportChoices, type ImportPlan, type Library } from './planImport.ts';
export { readAnkiNotes } from './readAnkiNotes.ts';
export { readCards, scanCards } from './readCards.ts';
export { SEPARATORS } from './separators.ts';
export { unpackAnki } from './unpackAnki.ts';
export { CSV_PREAMBLE, writeCsv } from './writeCsv.ts';
