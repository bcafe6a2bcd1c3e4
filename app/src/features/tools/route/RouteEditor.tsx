import type { AirportDirectory } from '@checkride/core/airports';
import { MAX_STOPS, routeProblem } from '@checkride/core/route';
import type { FlashListRef } from '@shopify/flash-list';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import Route from 'lucide-react-native/icons/route';
import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { RouteRecord } from '#store/routes/routeSchema.ts';
import { routeId, saveRoute } from '#store/routes/savedRoutes.ts';
import type { Draft } from '#store/settings/useDraft.ts';
import { useStore } from '#store/useStore.ts';
import { Button } from '#ui/Button.tsx';
import { EmptyState } from '#ui/EmptyState.tsx';
import { List } from '#ui/List.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Row, Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { space } from '#ui/theme/tokens.ts';
import { useToast } from '#ui/toast/useToast.ts';
import { UnsavedBanner } from '#ui/UnsavedBanner.tsx';
import { useAction } from '#ui/useAction.ts';
import { AddStops } from './AddStops.tsx';
import { RouteDetails } from './RouteDetails.tsx';
import { SavedRouteRow } from './SavedRouteRow.tsx';

interface Props {
  airports: AirportDirectory;
  draft: Draft<string[]>;
  saved: RouteRecord[];
}

export function RouteEditor({ airports, draft, saved }: Props): ReactNode {
  const store = useStore();
  const toast = useToast();
  const list = useRef<FlashListRef<RouteRecord>>(null);
  const codes = draft.value;
  const change = (next: string[]) => draft.change(() => next);

  // A saved route can outlive one of its airports in the bundled list.
  const missing = codes.find((code) => !airports.find(code));
  const problem = missing ? `Airport not found: ${missing}` : routeProblem(codes);
  const isSaved = saved.some(({ id }) => id === routeId(codes));
  const save = useAction(() => saveRoute(store, codes), 'The route could not be saved.');

  function replace(next: string[]): void {
    change(next);
    list.current?.scrollToOffset({ offset: 0, animated: false });
    if (codes.length === 0 || isSaved) return;
    toast.show({ message: 'Unsaved route cleared', undo: () => Promise.resolve(change(codes)) });
  }

  const footer = codes.length > 1 && (
    <Row wrap>
      <Button
        label="Reverse"
        icon={ArrowUpDown}
        variant="outlined"
        grow
        onPress={() => change([...codes].reverse())}
      />
      <Button
        label={isSaved ? 'Saved' : 'Save'}
        icon={isSaved ? Check : Bookmark}
        grow
        disabled={isSaved || problem !== null}
        busy={save.pending}
        onPress={save.run}
      />
    </Row>
  );

  return (
    <Screen layout="list" footer={footer}>
      <List
        ref={list}
        data={saved}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <SavedRouteRow route={item} airports={airports} onOpen={() => replace(item.icaoList)} />
        )}
        ListHeaderComponent={
          <Stack>
            {draft.retrySave && <UnsavedBanner onRetry={draft.retrySave} />}
            <AddStops airports={airports} codes={codes} onChange={change} />
            {codes.length > 0 && (
              <RouteDetails
                airports={airports}
                codes={codes}
                problem={problem}
                onChange={change}
                onClear={() => replace([])}
              />
            )}
            {codes.length + saved.length === 0 && (
              <EmptyState
                icon={Route}
                title="No route yet"
                message={`Type up to ${MAX_STOPS} airport codes with spaces between them, or search by name or city.`}
              />
            )}
            {saved.length > 0 && (
              <Text
                role="heading"
                aria-level={2}
                variant="overline"
                tone="muted"
                style={styles.heading}
              >
                Saved routes
              </Text>
            )}
          </Stack>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { marginVertical: space.sm } });
