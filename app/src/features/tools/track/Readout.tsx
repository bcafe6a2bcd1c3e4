import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '#ui/Text.tsx';
import { useFontScale } from '#ui/theme/useFontScale.ts';

const NARROW_SCREEN = 360;
/** Each `width` holds five numerals, so that a changing value never moves its neighbours. */
const SIZES = {
  main: { wide: { variant: 'readout', width: 140 }, narrow: { variant: 'title', width: 110 } },
  minor: { wide: { variant: 'title', width: 90 }, narrow: { variant: 'question', width: 72 } },
} as const;

interface Props {
  label: string;
  /** Null when unknown. */
  value: string | null;
  unit: string;
  /** A minor readout shows only its unit, under a heading that it shares. */
  size?: keyof typeof SIZES;
}

export function Readout({ label, value, unit, size = 'main' }: Props): ReactNode {
  const fontScale = useFontScale();
  const isNarrow = useWindowDimensions().width / fontScale < NARROW_SCREEN;
  const { variant, width } = SIZES[size][isNarrow ? 'narrow' : 'wide'];
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value === null ? 'unknown' : `${value} ${unit}`}`}
      style={{ flexGrow: 1, flexBasis: width * fontScale }}
    >
      {size === 'main' && (
        <Text variant="caption" strong tone="muted">
          {label}
        </Text>
      )}
      <Text variant={variant} mono tone={value === null ? 'muted' : 'text'}>
        {value ?? '–'}
      </Text>
      <Text variant="caption" tone="muted">
        {unit}
      </Text>
    </View>
  );
}
