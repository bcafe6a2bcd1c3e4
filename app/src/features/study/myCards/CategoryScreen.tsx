import type { StaticScreenProps } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, type ReactNode } from 'react';

import { recountCards } from '#store/cards/editCards.ts';
import { watchCategory, type CategoryContents } from '#store/cards/watchCategory.ts';
import { useLiveQuery } from '#store/useLiveQuery.ts';
import { useStore } from '#store/useStore.ts';
import { Button } from '#ui/Button.tsx';
import { EmptyState } from '#ui/EmptyState.tsx';
import { List } from '#ui/List.tsx';
import { Loaded } from '#ui/Loaded.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Row } from '#ui/Stack.tsx';
import { useFailureToast } from '#ui/toast/useFailureToast.ts';
import { useAppNavigation } from '#ui/useAppNavigation.ts';
import { useTitle } from '#ui/useTitle.ts';

import { NoCards } from '../deck/NoCards.tsx';
import { CardRow } from '../flashcard/CardRow.tsx';

export function CategoryScreen({ route }: StaticScreenProps<{ categoryId: string }>): ReactNode {
  const { categoryId } = route.params;
  const store = useStore();
  const category = useLiveQuery(watchCategory, categoryId);
  useTitle(category.data?.name);

  // The app may once have stopped between writing a card and counting it.
  const showFailure = useFailureToast('The card count could not be updated.');
  useEffect(
    () => void recountCards(store, categoryId).catch(showFailure),
    [showFailure, store, categoryId],
  );

  return (
    <Loaded value={category}>
      {(contents) =>
        contents.name ? (
          <Contents {...contents} categoryId={categoryId} />
        ) : (
          <NoCards title="Category not found" />
        )
      }
    </Loaded>
  );
}

function Contents({
  categoryId,
  cards,
  statuses,
}: CategoryContents & { categoryId: string }): ReactNode {
  const navigation = useAppNavigation();
  const empty = cards.length === 0;

  const footer = (
    <Row wrap>
      <Button
        label="Add card"
        icon={Plus}
        variant={empty ? 'filled' : 'outlined'}
        grow
        onPress={() => navigation.navigate('CardEditor', { categoryId })}
      />
      {!empty && (
        <Button
          label="Study"
          icon={Layers}
          grow
          onPress={() => navigation.navigate('Deck', { deckId: categoryId })}
        />
      )}
    </Row>
  );

  return (
    <Screen layout="list" footer={footer}>
      {empty ? (
        <EmptyState
          icon={Layers}
          title="No cards yet"
          message="Add a question and its answer. With four different answers, you can take a quiz on them."
        />
      ) : (
        <List
          data={cards}
          extraData={statuses}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <CardRow
              card={item}
              status={statuses.get(item.id)}
              onPress={() => navigation.navigate('CardEditor', { categoryId, cardId: item.id })}
            />
          )}
        />
      )}
    </Screen>
  );
}
