export type { Procedure } from './procedureSchema.ts';
export { countMemorySteps, type DrillScope } from './routes.ts';
