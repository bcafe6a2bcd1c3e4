import { type Point, type Rect, type Size, viewOf } from '@checkride/core/drills';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { panel } from '#catalog/panel.ts';
import { radius } from '#ui/theme/tokens.ts';
import { useTheme } from '#ui/theme/useTheme.ts';
import { useSize } from '#ui/useSize.ts';

import { type Marker, Outline, placed } from '../panel/Outline.tsx';

export const MOTION = { duration: 190 };

/** Points to a panel unit at which each kind of window lays the panel out: about what it shows. */
const LAYOUT_UNIT = { overview: 1, closeUp: 4 };

interface Props {
  kind: keyof typeof LAYOUT_UNIT;
  label: string;
  picture: number;
  /** The part of the panel to fill the window with. */
  subject: Rect;
  markers: Marker[];
  onTouch: (point: Point) => void;
  style: StyleProp<ViewStyle>;
  /** Draws over the picture, at so many points to a unit. */
  overlay?: (unit: number) => ReactNode;
}

/** A part of the panel that can be touched. It glides when its subject changes. */
export function PanelWindow({ label, subject, onTouch, style, ...scene }: Props): ReactNode {
  const [size, onLayout] = useSize();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.window, style]}
      onLayout={onLayout}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent: { locationX, locationY } }) => {
        if (!size) return;
        const view = viewOf(subject, size, panel.bounds);
        const scale = size.width / view.width;
        onTouch({ x: view.x + locationX / scale, y: view.y + locationY / scale });
      }}
    >
      {size && <Scene {...scene} subject={subject} size={size} />}
    </View>
  );
}

function Scene({
  kind,
  picture,
  subject,
  markers,
  overlay,
  size,
}: Omit<Props, 'label' | 'onTouch' | 'style'> & { size: Size }): ReactNode {
  const { imageOpacity } = useTheme();
  const unit = LAYOUT_UNIT[kind];
  const view = viewOf(subject, size, panel.bounds);
  const scale = size.width / view.width;
  const left = (panel.bounds.x - view.x) * scale;
  const top = (panel.bounds.y - view.y) * scale;
  const camera = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(left, MOTION) },
      { translateY: withTiming(top, MOTION) },
      { scale: withTiming(scale / unit, MOTION) },
    ],
  }));

  return (
    <Animated.View aria-hidden style={[placed(panel.bounds, unit), styles.scene, camera]}>
      <Image
        source={picture}
        accessibilityLabel=""
        allowDownscaling={kind === 'overview'}
        style={StyleSheet.absoluteFill}
      />
      {overlay?.(unit)}
      {imageOpacity < 1 && (
        <View style={[StyleSheet.absoluteFill, styles.dusk, { opacity: 1 - imageOpacity }]} />
      )}
      {markers.map((marker, index) => (
        <Outline key={index} {...marker} unit={unit} zoom={scale / unit} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  window: {
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: 'black',
    cursor: 'pointer',
  },
  scene: { transformOrigin: 'left top', pointerEvents: 'none' },
  dusk: { backgroundColor: 'black' },
});
