import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '#ui/Button.tsx';
import { Icon } from '#ui/Icon.tsx';
import { List } from '#ui/List.tsx';
import { Spinner } from '#ui/Spinner.tsx';
import { Row } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { space } from '#ui/theme/tokens.ts';

import type { Pages } from '../data/queries.ts';
import { useLive } from '../data/useLive.ts';

type Props<Item> = ComponentProps<typeof List<Item>> & { pages: Pages<unknown> };

/** A list that loads more at its end, and says so when what it shows may be out of date. */
export function PagedList<Item>({ pages, ...props }: Props<Item>): ReactNode {
  const { isInterrupted } = useLive();
  const [isPulled, setPulled] = useState(false);
  const { hasNextPage, isFetching, isError } = pages;
  const loadMore = (): void => void pages.fetchNextPage();

  function refresh(): void {
    setPulled(true);
    void pages.refetch().then(() => setPulled(false));
  }

  return (
    <>
      {(isInterrupted || isError) && (
        <Row style={styles.notice}>
          <Icon icon={WifiOff} tone="caution" size={18} />
          <Text role="status" variant="small" tone="caution" maxFontSizeMultiplier={1.3} grow>
            {isError ? 'Can’t reach the forum' : 'Reconnecting…'}
          </Text>
          <Button
            label="Reload"
            variant="plain"
            busy={isFetching}
            onPress={pages.isFetchNextPageError ? loadMore : refresh}
          />
        </Row>
      )}
      <List
        refreshing={isPulled}
        onRefresh={refresh}
        onEndReachedThreshold={1}
        onEndReached={hasNextPage && !pages.isFetchingNextPage ? loadMore : undefined}
        ListFooterComponent={
          pages.isFetchingNextPage ? (
            <Spinner />
          ) : hasNextPage ? (
            <Button label="Show more" variant="plain" onPress={loadMore} />
          ) : null
        }
        {...props}
      />
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingLeft: space.lg } });
