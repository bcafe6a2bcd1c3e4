import type { FlightCategory } from '@checkride/core/weather';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme/useTheme.ts';
import { lookOf } from './lookOf.ts';

interface Props {
  category: FlightCategory | null;
  size: number;
}

/** A flight category's shape, for a ground of that category's colour. */
export function CategoryShape({ category, size }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 12 12">
      <Path d={lookOf(category).shape} fill={colors.card} />
    </Svg>
  );
}
