import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';

import type { CategoryRecord } from '#store/cards/categorySchema.ts';
import { watchCategories } from '#store/cards/readCategories.ts';
import { watchMarkCounts } from '#store/progress/watchProgress.ts';
import { useLiveQuery } from '#store/useLiveQuery.ts';
import { Button } from '#ui/Button.tsx';
import { EmptyState } from '#ui/EmptyState.tsx';
import { IconButton } from '#ui/IconButton.tsx';
import { List } from '#ui/List.tsx';
import { Loaded } from '#ui/Loaded.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Row } from '#ui/Stack.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

import { DeckRow } from '../flashcard/DeckRow.tsx';
import { useCategoryActions } from './useCategoryActions.tsx';

export function MyCardsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const categories = useLiveQuery(watchCategories);
  const { create, showOptions, sheet } = useCategoryActions();

  return (
    <Screen
      layout="list"
      footer={
        <Row wrap>
          <Button
            label="Import"
            icon={FileUp}
            variant="outlined"
            grow
            onPress={() => navigation.navigate('ImportCards')}
          />
          <Button label="New category" icon={Plus} grow onPress={create} />
        </Row>
      }
    >
      <Loaded value={categories}>
        {(all) =>
          all.length === 0 ? (
            <EmptyState
              icon={SquarePen}
              title="Write your own cards"
              message="Make a category for your airport, your instructor’s favorite questions or whatever you keep missing."
            />
          ) : (
            <List
              data={all}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <CategoryRow category={item} onOptions={showOptions} />}
            />
          )
        }
      </Loaded>
      {sheet}
    </Screen>
  );
}

interface RowProps {
  category: CategoryRecord;
  onOptions: (category: CategoryRecord) => void;
}

function CategoryRow({ category, onOptions }: RowProps): ReactNode {
  const navigation = useAppNavigation();
  const { id: categoryId, name, cardCount } = category;
  const marks = useLiveQuery(watchMarkCounts, { categoryId });
  return (
    <DeckRow
      name={name}
      progress={{ total: cardCount, known: 0, review: 0, ...marks.data }}
      onPress={() => navigation.navigate('Category', { categoryId })}
      action={
        <IconButton
          icon={Ellipsis}
          tone="muted"
          label={`Options for ${name}`}
          onPress={() => onOptions(category)}
        />
      }
    />
  );
}
