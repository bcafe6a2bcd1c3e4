import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { loadCardSearch, type CardSearch } from '#store/cards/loadCardSearch.ts';
import { useLiveQuery } from '#store/useLiveQuery.ts';
import { EmptyState } from '#ui/EmptyState.tsx';
import { List } from '#ui/List.tsx';
import { Loaded } from '#ui/Loaded.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Text } from '#ui/Text.tsx';
import { TextField } from '#ui/TextField.tsx';
import { space } from '#ui/theme/tokens.ts';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

import { CardRow } from '../flashcard/CardRow.tsx';
import { countCards } from '../flashcard/countCards.ts';

/** A result opens as a deck with those that follow it. Their ids go into a link, hence the limit. */
const MAX_CARDS_OPENED = 30;

export function CardSearchScreen(): ReactNode {
  const search = useLiveQuery(loadCardSearch);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());

  return (
    <Screen layout="list">
      <View style={styles.field}>
        <TextField
          label="Search cards"
          hideLabel
          placeholder="VX, oil pressure, Class D…"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      <Loaded value={search}>{(loaded) => <Results search={loaded} query={query} />}</Loaded>
    </Screen>
  );
}

function Results({ search, query }: { search: CardSearch; query: string }): ReactNode {
  const navigation = useAppNavigation();
  const found = search.find(query);

  function openFrom(index: number): void {
    const cardIds = found.slice(index, index + MAX_CARDS_OPENED).map(({ id }) => id);
    navigation.navigate('Practice', { cardIds, title: 'Search results' });
  }

  if (query === '') {
    return (
      <EmptyState
        icon={Search}
        title={`Search ${countCards(search.size)}`}
        message="Type a word or a number from any question, answer or explanation."
      />
    );
  }
  if (found.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title="No cards match"
        message="Try fewer words, or check the spelling."
      />
    );
  }
  return (
    <List
      key={query}
      data={found}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={
        <Text role="status" variant="overline" tone="muted" style={styles.count}>
          {countCards(found.length)}
        </Text>
      }
      renderItem={({ item, index }) => (
        <CardRow
          card={item}
          caption={search.categoryNames.get(item.categoryId)}
          onPress={() => openFrom(index)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  field: { padding: space.lg, paddingBottom: space.xs },
  count: { marginBottom: space.sm },
});
