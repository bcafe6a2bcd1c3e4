import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from './theme/themes.ts';
import { radius } from './theme/tokens.ts';
import { useTheme } from './theme/useTheme.ts';

interface Props {
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
}

export function ProgressBar({ label, value, tone = 'action' }: Props): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(value * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.hairline }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.pill, overflow: 'hidden' },
});
