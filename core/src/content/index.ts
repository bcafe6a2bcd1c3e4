export { appliesTo, type Certificate } from './appliesTo.ts';
export type { BuiltInCard, BuiltInDeck } from './deckSchema.ts';
