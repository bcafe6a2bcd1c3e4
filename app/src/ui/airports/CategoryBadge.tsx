import type { FlightCategory } from '@checkride/core/weather';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../Stack.tsx';
import { Text } from '../Text.tsx';
import { radius, space } from '../theme/tokens.ts';
import { useTheme } from '../theme/useTheme.ts';
import { CategoryShape } from './CategoryShape.tsx';
import { lookOf } from './lookOf.ts';

interface Props {
  /** Null when it is not known. */
  category: FlightCategory | null;
  large?: boolean;
}

export function CategoryBadge({ category, large }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      gap={large ? 'sm' : 'xs'}
      style={[
        styles.badge,
        large && styles.large,
        { backgroundColor: colors[lookOf(category).tone] },
      ]}
    >
      <CategoryShape category={category} size={large ? 16 : 10} />
      <Text variant={large ? 'question' : 'caption'} strong tone="card" maxFontSizeMultiplier={1.6}>
        {category ?? 'Unknown'}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.control },
  large: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
