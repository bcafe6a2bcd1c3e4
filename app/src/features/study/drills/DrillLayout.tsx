import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { column, space } from '#ui/theme/tokens.ts';
import { useLandscape } from '#ui/useLandscape.ts';

interface Props {
  prompt: ReactNode;
  /** Grows to take the spare room. */
  panel: ReactNode;
  /** What the thumb works. */
  dock: ReactNode;
}

export function DrillLayout({ prompt, panel, dock }: Props): ReactNode {
  return useLandscape() ? (
    <View style={styles.sideBySide}>
      <View style={styles.panel}>{panel}</View>
      <ScrollView style={styles.side} contentContainerStyle={styles.content}>
        {prompt}
        {dock}
      </ScrollView>
    </View>
  ) : (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {prompt}
      {panel}
      {dock}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...column, flexGrow: 1, gap: space.sm, padding: space.sm },
  sideBySide: { flex: 1, flexDirection: 'row' },
  panel: { flex: 1, gap: space.sm, padding: space.sm, paddingRight: 0 },
  side: { flex: 1, maxWidth: 460 },
});
