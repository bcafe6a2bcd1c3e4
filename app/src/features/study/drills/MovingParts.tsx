import type { Part, Pose, Positions } from '@checkride/core/drills';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { panelPictures, spriteSheet } from '#catalog/panel.ts';

import { placed } from '../panel/Outline.tsx';
import { MOTION } from './PanelWindow.tsx';

/** The knobs, switches, key and displays, each as its control stands. */
export function MovingParts({
  positions,
  unit,
}: {
  positions: Positions;
  unit: number;
}): ReactNode {
  return spriteSheet.parts.map((part, index) => (
    <MovingPart
      key={index}
      part={part}
      pose={part.poses[positions[part.control] ?? '']}
      unit={unit}
    />
  ));
}

function MovingPart({
  part,
  pose,
  unit,
}: {
  part: Part;
  pose: Pose | undefined;
  unit: number;
}): ReactNode {
  const { y = 0, turn = 0, scaleX = 1, scaleY = 1 } = pose ?? {};
  const opacity = pose ? 1 : 0;
  const posed = useAnimatedStyle(() => ({
    opacity: withTiming(opacity, MOTION),
    transform: [
      { translateY: withTiming(y * unit, MOTION) },
      { rotate: withTiming(`${turn}deg`, MOTION) },
      { scaleX: withTiming(scaleX, MOTION) },
      { scaleY: withTiming(scaleY, MOTION) },
    ],
  }));

  const { width, height } = spriteSheet.bounds;
  return (
    <Animated.View
      testID={`part-${part.control}`}
      style={[placed(part.box, unit), part.spriteX === null ? styles.dark : styles.sprite, posed]}
    >
      {part.spriteX !== null && (
        <Image
          source={panelPictures.parts}
          accessibilityLabel=""
          // Every part then shares one decoded sheet.
          allowDownscaling={false}
          cachePolicy="memory"
          style={{ left: -part.spriteX * unit, width: width * unit, height: height * unit }}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sprite: { overflow: 'hidden' },
  dark: { backgroundColor: 'black' },
});
