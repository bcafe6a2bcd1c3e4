import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '#ui/Card.tsx';
import type { Glyph } from '#ui/Icon.tsx';
import { IconTile } from '#ui/IconTile.tsx';
import { Row } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { column, space, typeScale } from '#ui/theme/tokens.ts';
import { useFontScale } from '#ui/theme/useFontScale.ts';

import { TallyBar, type Progress } from '../flashcard/TallyBar.tsx';

const MIN_COLUMN_WIDTH = 150;

interface Props {
  icon: Glyph;
  title: string;
  /** How much it holds, such as `27 cards`. */
  count: string;
  /** Missing until it has been read. */
  progress?: Progress;
  onPress: () => void;
}

/** Three, two or one to a row. Each basis is under its share, which leaves room for the gaps. */
function useTileBasis() {
  const width = Math.min(useWindowDimensions().width, column.maxWidth);
  const fitting = width / (MIN_COLUMN_WIDTH * useFontScale());
  if (fitting >= 3) return '30%';
  return fitting >= 2 ? '40%' : '100%';
}

export function Tile({ icon, title, count, progress, onPress }: Props): ReactNode {
  const flexBasis = useTileBasis();
  const tallyHeight = typeScale.caption.lineHeight * useFontScale();
  return (
    <Card onPress={onPress} style={[styles.tile, { flexBasis }]}>
      <View style={styles.heading}>
        <Text variant="small" strong style={styles.title}>
          {title}
        </Text>
        <Row spread>
          <IconTile icon={icon} size={32} />
          <Text variant="caption" tone="muted" style={styles.count}>
            {count}
          </Text>
        </Row>
      </View>
      {progress ? <TallyBar progress={progress} /> : <View style={{ height: tallyHeight }} />}
    </Card>
  );
}

export function TileGrid({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexGrow: 1, gap: space.xs, padding: space.md },
  // The title is drawn second, but a screen reader should say it first.
  heading: { flexGrow: 1, flexDirection: 'column-reverse', gap: space.xs },
  count: { flexShrink: 1, textAlign: 'right' },
  title: { flexGrow: 1, marginTop: space.xs },
});
