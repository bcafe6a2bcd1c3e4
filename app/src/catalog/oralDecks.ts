import type { BuiltInDeck } from '@checkride/core/content';

export const oralDecks: BuiltInDeck[] = [];
