import equipment from '@checkride/content/aircraft/cessna-162/equipment.json' with { type: 'json' };
import type { BuiltInCard } from '@checkride/core/content';
import type { Equipment, OralMaterial } from '@checkride/core/oral';

import { aircraftCards } from './aircraftDecks.ts';
import { loadAirports } from './airports.ts';
import { examDayChecklist } from './examDayChecklist.ts';
import { oralDecks } from './oralDecks.ts';
import { procedures } from './procedures.ts';
import { standards } from './standards.ts';
import { tripAircraft } from './tripAircraft.ts';

/** Every built-in card, for both certificates. */
export const examinerCards = [
  ...(aircraftCards as readonly BuiltInCard[]),
  ...oralDecks.flatMap((deck) => deck.cards),
];

export async function loadOralMaterial(): Promise<OralMaterial> {
  return {
    aircraft: tripAircraft,
    airports: (await loadAirports()).all,
    cards: examinerCards,
    checklist: examDayChecklist,
    equipment: equipment as Equipment[],
    procedures,
    standards,
  };
}
