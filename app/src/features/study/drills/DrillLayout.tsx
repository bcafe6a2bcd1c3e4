import { type ComponentRef, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { column, space } from '#ui/theme/tokens.ts';
import { useLandscape } from '#ui/useLandscape.ts';

import { Prompt, type PromptProps } from './Prompt.tsx';

interface Props {
  prompt: PromptProps;
  /** Grows to take the spare room. */
  panel: ReactNode;
  /** What the thumb works. */
  dock: ReactNode;
}

export function DrillLayout({ prompt, panel, dock }: Props): ReactNode {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  // On a small screen or with large text, a verdict or a branch would go unseen above the dock.
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [prompt.lead, prompt.message]);

  return useLandscape() ? (
    <View style={styles.sideBySide}>
      <View style={styles.panel}>{panel}</View>
      <ScrollView ref={scroller} style={styles.side} contentContainerStyle={styles.content}>
        <Prompt {...prompt} />
        {dock}
      </ScrollView>
    </View>
  ) : (
    <ScrollView ref={scroller} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <Prompt {...prompt} />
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
