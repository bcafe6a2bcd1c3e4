import {
  ENVELOPE_CHART_SIZE,
  envelopeChart,
  type Load,
  type TripAircraft,
} from '@checkride/core/trip';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Card } from '#ui/Card.tsx';
import { fonts } from '#ui/theme/tokens.ts';
import { useTheme } from '#ui/theme/useTheme.ts';

export function EnvelopeChart({
  aircraft,
  load,
}: {
  aircraft: TripAircraft;
  load: Load;
}): ReactNode {
  const { colors } = useTheme();
  const { markup } = envelopeChart(aircraft, load, {
    fontFamily: fonts.regular,
    text: colors.text,
    grid: colors.outline,
    envelope: colors.action,
    outside: colors.danger,
  });
  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label="The CG envelope, with ramp, takeoff and landing marked. The table below has their figures."
        style={styles.chart}
      >
        <SvgXml xml={markup} width="100%" height="100%" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    aspectRatio: ENVELOPE_CHART_SIZE.width / ENVELOPE_CHART_SIZE.height,
  },
});
