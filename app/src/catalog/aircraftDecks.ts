import aircraftGeneral from '@checkride/content/aircraft/cessna-162/cards/aircraft-general.json' with { type: 'json' };
import electrical from '@checkride/content/aircraft/cessna-162/cards/electrical.json' with { type: 'json' };
import flightControls from '@checkride/content/aircraft/cessna-162/cards/flight-controls.json' with { type: 'json' };
import fuelSystems from '@checkride/content/aircraft/cessna-162/cards/fuel-systems.json' with { type: 'json' };
import landingGear from '@checkride/content/aircraft/cessna-162/cards/landing-gear-and-brakes.json' with { type: 'json' };
import limitations from '@checkride/content/aircraft/cessna-162/cards/limitations.json' with { type: 'json' };
import powerplant from '@checkride/content/aircraft/cessna-162/cards/powerplant.json' with { type: 'json' };
import type { BuiltInDeck } from '@checkride/core/content';
import { shelveDeck, type Card, type Deck } from '@checkride/core/study';

/** The aircraft's categories, in the order of the Study menu. */
export const aircraftDecks: readonly Deck[] = [
  limitations,
  aircraftGeneral,
  electrical,
  landingGear,
  fuelSystems,
  powerplant,
  flightControls,
].map((deck) => shelveDeck(deck as BuiltInDeck, 'aircraft', null));

export const aircraftCards: readonly Card[] = aircraftDecks.flatMap(({ cards }) => cards);
