import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { Activity, useEffect, useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { space } from './theme/tokens.ts';

const Gap = (): ReactNode => <View style={styles.gap} />;

/** react-native-web reports a view's size from a timer that it sets during the next frame. */
function afterRowsAreMeasured(then: () => void): void {
  requestAnimationFrame(() => requestAnimationFrame(() => setTimeout(then)));
}

/** A list of any length, for `<Screen layout="list">`. It draws only the rows in view. */
export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  // In a browser a covered screen's rows measure zero, and FlashList would draw all of them.
  const covered = !useIsFocused() && Platform.OS === 'web';

  // A hidden FlashList throws if its data shrinks, so changes wait until it has been shown again.
  const [wasCovered, setWasCovered] = useState(covered);
  if (covered && !wasCovered) setWasCovered(true);
  useEffect(() => {
    if (!covered && wasCovered) afterRowsAreMeasured(() => setWasCovered(false));
  }, [covered, wasCovered]);
  const [shown, setShown] = useState(props);
  if (!covered && !wasCovered && shown !== props) setShown(props);

  return (
    <Activity mode={covered ? 'hidden' : 'visible'}>
      <FlashList
        contentContainerStyle={styles.content}
        ItemSeparatorComponent={Gap}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        {...shown}
      />
    </Activity>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  gap: { height: space.sm },
});
