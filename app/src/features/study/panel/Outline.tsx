import type { Rect } from '@checkride/core/drills';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { panel } from '#catalog/panel.ts';
import { themes, type Tone } from '#ui/theme/themes.ts';
import { useTheme } from '#ui/theme/useTheme.ts';

/** Lays a view over a box of the panel, where the panel is laid out at `unit` points to a unit. */
export function placed({ x, y, width, height }: Rect, unit: number): ViewStyle {
  return {
    position: 'absolute',
    left: (x - panel.bounds.x) * unit,
    top: (y - panel.bounds.y) * unit,
    width: width * unit,
    height: height * unit,
  };
}

export interface Marker {
  box: Rect;
  tone: Tone;
  dashed?: boolean;
}

/** Marks something on the panel, with a line that is as thick at any zoom. */
export function Outline({
  box,
  tone,
  dashed,
  unit,
  zoom,
}: Marker & { unit: number; zoom: number }): ReactNode {
  // The panel is dark by day too, so the day theme's deep colours would be lost on it.
  const { colors } = useTheme().name === 'night' ? themes.night : themes.dark;
  return (
    <View
      style={[
        placed(box, unit),
        {
          borderColor: colors[tone],
          borderStyle: dashed ? 'dashed' : 'solid',
          borderWidth: 2 / zoom,
          borderRadius: 6 / zoom,
        },
      ]}
    />
  );
}
