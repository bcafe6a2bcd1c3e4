import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from './theme/themes.ts';
import { useTheme } from './theme/useTheme.ts';

export type Glyph = LucideIcon;

interface Props {
  icon: Glyph;
  tone?: Tone;
  size?: number;
}

/** A decorative icon: whatever holds it carries the label. */
export function Icon({ icon: Shape, tone = 'text', size = 22 }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Shape color={colors[tone]} size={size} />
    </View>
  );
}
