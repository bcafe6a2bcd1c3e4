import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { watchCards } from '#store/progress/watchDeck.ts';
import { useLiveQuery } from '#store/useLiveQuery.ts';
import { Loaded } from '#ui/Loaded.tsx';
import { useTitle } from '#ui/useTitle.ts';

import { DeckPlayer } from './DeckPlayer.tsx';
import { NoCards } from './NoCards.tsx';

type Props = StaticScreenProps<{ cardIds: string[]; title?: string }>;

/** A deck of chosen cards from any shelves, such as a search's results or the weakest cards. */
export function PracticeScreen({ route }: Props): ReactNode {
  const { cardIds, title } = route.params;
  const chosen = useLiveQuery(watchCards, cardIds);
  useTitle(title);

  return (
    <Loaded value={chosen}>
      {({ cards, statuses }) =>
        cards.length > 0 ? <DeckPlayer cards={cards} statuses={statuses} /> : <NoCards />
      }
    </Loaded>
  );
}
