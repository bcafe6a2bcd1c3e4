import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '#ui/theme/useTheme.ts';

/** A strut-braced, high-wing trainer with tricycle gear, seen from the front. */
export function TrainerDrawing({ width }: { width: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 64) / 200} viewBox="0 0 200 64">
        <G
          fill={colors.tint}
          stroke={colors.action}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d="M100 2v16M70 34h60" fill="none" />
          <Path d="M88 44 52 20M112 44l36-24M91 46 78 55M109 46l13 9M100 48v6" fill="none" />
          <Path d="M88 20h24l1.5 17c0 8-6 11.5-13.5 11.5S86.5 45 86.5 37z" />
          <Path d="M3 14l85 2.5h24l85-2.5c0 3-2 4.2-5 4.3L112 21H88L8 18.3C5 18.2 3 17 3 14z" />
          <Path d="M87.5 32c7-3.5 18-3.5 25 0" fill="none" />
        </G>
        <G fill={colors.action}>
          <Circle cx={100} cy={38} r={3.4} />
          <Rect x={89.5} y={36.5} width={5} height={3} rx={1.5} />
          <Rect x={105.5} y={36.5} width={5} height={3} rx={1.5} />
          {[73, 97, 121].map((x) => (
            <Rect key={x} x={x} y={52} width={6} height={11} rx={3} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
