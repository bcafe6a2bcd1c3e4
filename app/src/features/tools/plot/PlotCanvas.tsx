import type { Size } from '@checkride/core/plot';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Svg from 'react-native-svg';
import { Card } from '#ui/Card.tsx';
import { column, space } from '#ui/theme/tokens.ts';

/** The width of a screen's column. Known before layout, so a plot is in the first frame. */
export function usePlotWidth(): number {
  return Math.min(useWindowDimensions().width, column.maxWidth) - 2 * space.lg;
}

interface Props extends Size {
  /** What a screen reader says in place of the picture. */
  label: string;
  children: ReactNode;
}

export function PlotCanvas({ label, width, height, children }: Props): ReactNode {
  return (
    <Card accessible role="img" aria-label={label} style={styles.card}>
      <Svg width="100%" height={height} viewBox={`0 0 ${width} ${height}`}>
        {children}
      </Svg>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0, overflow: 'hidden' } });
