import type { VideoCategory } from '@checkride/core/videos';
import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';

import { Chip } from '#ui/Chip.tsx';
import { Row } from '#ui/Stack.tsx';
import { space } from '#ui/theme/tokens.ts';

interface Props {
  categories: VideoCategory[];
  /** Null shows every category. */
  value: string | null;
  onChange: (categoryId: string | null) => void;
}

export function CategoryFilter({ categories, value, onChange }: Props): ReactNode {
  return (
    // A mouse needs the scroll bar.
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={Platform.OS === 'web'}
      style={styles.strip}
    >
      <Row role="radiogroup" aria-label="Show category" style={styles.chips}>
        {[{ id: null, name: 'All' }, ...categories].map(({ id, name }) => (
          <Chip
            key={id ?? ''}
            role="radio"
            label={name}
            selected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
});
