export { cfr } from './cfr.ts';
export { figure, round, roundDown, roundUp, term } from './figures.ts';
export { verdictOf } from './verdictOf.ts';
export type { Finding, Line, Stage, Standing, Table, Worksheet } from './Worksheet.ts';
