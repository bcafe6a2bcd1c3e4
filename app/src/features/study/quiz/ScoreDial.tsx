import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { Text } from '#ui/Text.tsx';
import { useTheme } from '#ui/theme/useTheme.ts';

const SIZE = 168;
const STROKE = 10;
const CENTER = SIZE / 2;
const RING = { cx: CENTER, cy: CENTER, r: CENTER - STROKE / 2 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function ScoreDial({ percent }: { percent: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.dial}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={SIZE} height={SIZE}>
          <G fill="none" strokeWidth={STROKE} transform={`rotate(-90 ${CENTER} ${CENTER})`}>
            <Circle {...RING} stroke={colors.hairline} />
            <Circle
              {...RING}
              stroke={percent === 100 ? colors.success : colors.action}
              strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
            />
          </G>
        </Svg>
      </View>
      <Text variant="readout" maxFontSizeMultiplier={1.1}>{`${percent}%`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
