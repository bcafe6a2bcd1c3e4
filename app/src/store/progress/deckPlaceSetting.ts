import { DECK_START, type DeckPlace } from '@checkride/core/study';

import type { Setting } from '../settings/setting.ts';

export function deckPlaceSetting(deckId: string): Setting<DeckPlace> {
  return { key: `deckPlace:${deckId}`, fallback: DECK_START, backedUp: false };
}
