import type { ReactNode } from 'react';
import { G, Text } from 'react-native-svg';
import type { Tone } from '#ui/theme/themes.ts';
import { typeScale } from '#ui/theme/tokens.ts';
import { useTheme } from '#ui/theme/useTheme.ts';

interface Props {
  x: number;
  y: number;
  text: string;
  anchor?: 'start' | 'middle' | 'end';
  tone?: Tone;
}

/** Text in a plot, on a halo that keeps it readable over a line. */
export function PlotLabel({ x, y, text, anchor = 'middle', tone = 'muted' }: Props): ReactNode {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = typeScale.tab;
  const placed = { x, y, textAnchor: anchor, fontFamily, fontSize };
  return (
    <G>
      <Text {...placed} stroke={colors.card} strokeWidth={4} strokeLinejoin="round">
        {text}
      </Text>
      <Text {...placed} fill={colors[tone]}>
        {text}
      </Text>
    </G>
  );
}
