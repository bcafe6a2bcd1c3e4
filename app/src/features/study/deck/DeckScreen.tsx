import type { DeckPlace } from '@checkride/core/study';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { deckPlaceSetting } from '#store/progress/deckPlaceSetting.ts';
import { watchDeck } from '#store/progress/watchDeck.ts';
import { writeSetting } from '#store/settings/setting.ts';
import { useLiveQuery } from '#store/useLiveQuery.ts';
import { useStore } from '#store/useStore.ts';
import { Loaded } from '#ui/Loaded.tsx';
import { useFailureToast } from '#ui/toast/useFailureToast.ts';
import { useTitle } from '#ui/useTitle.ts';

import { DeckPlayer } from './DeckPlayer.tsx';
import { NoCards } from './NoCards.tsx';

/** A whole category from any shelf, opened where it was left. */
export function DeckScreen({ route }: StaticScreenProps<{ deckId: string }>): ReactNode {
  const { deckId } = route.params;
  const store = useStore();
  const showFailure = useFailureToast('Your place in the deck could not be saved.');
  const opened = useLiveQuery(watchDeck, deckId);
  useTitle(opened.data?.deck?.name);

  const savePlace = (place: DeckPlace) =>
    void writeSetting(store, deckPlaceSetting(deckId), place).catch(showFailure);

  return (
    <Loaded value={opened}>
      {({ deck, statuses, place }) =>
        deck?.cards.length ? (
          <DeckPlayer cards={deck.cards} statuses={statuses} startAt={place} onMove={savePlace} />
        ) : (
          <NoCards />
        )
      }
    </Loaded>
  );
}
