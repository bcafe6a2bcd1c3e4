export { appliesTo, type Certificate } from './appliesTo.ts';
export type { BuiltInCard, BuiltInDeck } from './deckSchema.ts';
export type { Standard, StandardTask } from './standardsSchema.ts';
