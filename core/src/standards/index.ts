export type { Standard, StandardTask } from './standardsSchema.ts';
