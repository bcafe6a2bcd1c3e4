import type { Rect } from '@checkride/core/drills';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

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
        styles.outline,
        {
          borderColor: colors[tone],
          borderStyle: dashed ? 'dashed' : 'solid',
          // Laid out at its size on screen and shrunk, since a border cannot be under a pixel.
          width: box.width * unit * zoom,
          height: box.height * unit * zoom,
          transform: [{ scale: 1 / zoom }],
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderWidth: 2, borderRadius: 6, transformOrigin: 'left top' },
});
