import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { findOwnDeck } from '#store/cards/findCards.ts';
import { useLiveQuery } from '#store/useLiveQuery.ts';
import { Loaded } from '#ui/Loaded.tsx';
import { useTitle } from '#ui/useTitle.ts';

import { NoCards } from '../deck/NoCards.tsx';
import { CardForm } from './CardForm.tsx';

type Props = StaticScreenProps<{ categoryId: string; cardId?: string }>;

export function CardEditorScreen({ route }: Props): ReactNode {
  const { categoryId, cardId } = route.params;
  const category = useLiveQuery(findOwnDeck, categoryId);
  useTitle(cardId && 'Edit card');

  return (
    <Loaded value={category}>
      {(deck) => {
        if (!deck) return <NoCards title="Category not found" />;
        const card = deck.cards.find(({ id }) => id === cardId);
        return cardId && !card ? (
          <NoCards title="Card not found" />
        ) : (
          <CardForm deck={deck} card={card} />
        );
      }}
    </Loaded>
  );
}
