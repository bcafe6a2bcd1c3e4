export { figure, round, roundDown, roundUp, term } from './figures.ts';
export { verdictOf } from './verdictOf.ts';
export type { Finding, Line, Standing, Table, Worksheet } from './Worksheet.ts';
