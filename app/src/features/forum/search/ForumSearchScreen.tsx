import { api } from '@checkride/core/contract';
import { revalidateLogic, useForm } from '@tanstack/react-form';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { EmptyState } from '#ui/EmptyState.tsx';
import { fieldProps } from '#ui/fieldProps.ts';
import { IconButton } from '#ui/IconButton.tsx';
import { Screen } from '#ui/Screen.tsx';
import { TextField } from '#ui/TextField.tsx';
import { space } from '#ui/theme/tokens.ts';

import { MembersOnly } from '../session/MembersOnly.tsx';
import { SearchResults } from './SearchResults.tsx';

const schema = api.search.input.pick({ query: true });

export function ForumSearchScreen(): ReactNode {
  return (
    <MembersOnly>
      <SearchForum />
    </MembersOnly>
  );
}

function SearchForum(): ReactNode {
  // Counted, so that searching again for the same words asks the server again.
  const [asked, setAsked] = useState({ query: '', count: 0 });
  const form = useForm({
    defaultValues: { query: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit({ value: { query } }) {
      Keyboard.dismiss();
      setAsked(({ count }) => ({ query, count: count + 1 }));
    },
  });
  const search = (): void => void form.handleSubmit();

  return (
    <Screen layout="list">
      <View style={styles.bar}>
        <form.Field name="query">
          {(field) => (
            <TextField
              {...fieldProps(field)}
              label="Words to find"
              placeholder="Words to find"
              hideLabel
              autoFocus
              autoCapitalize="none"
              returnKeyType="search"
              onSubmitEditing={search}
              trailing={<IconButton icon={Search} label="Search" outlined onPress={search} />}
            />
          )}
        </form.Field>
      </View>
      {asked.query ? (
        <SearchResults key={asked.count} query={asked.query} />
      ) : (
        <EmptyState
          icon={Search}
          title="Search every board"
          message="Try “crosswind landing”, or the name of your airport."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: space.lg, paddingTop: space.lg } });
