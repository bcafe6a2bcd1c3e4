import { centreOf, type Point } from '@checkride/core/drills';
import { useEffect, useRef, useState } from 'react';
import type { ViewStyle } from 'react-native';
import {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type Camera, confined, home, type Stage, travel } from './camera.ts';

const GLIDE = { duration: 190 };
const SETTLE_MS = 90;

export interface CameraRig {
  /** For the picture, laid out at 1× in the middle of the frame. */
  style: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  /** Where the camera last came to rest, or is gliding to. React sees no frame in between. */
  resting: Camera;
  glideTo: (camera: Camera) => void;
  // These three are worklets, for gestures to call on the UI thread.
  current: () => Camera;
  jumpTo: (camera: Camera) => void;
  /** Takes a finger's velocity, in points a second. */
  coast: (velocity: Point) => void;
}

export function useCamera(stage: Stage): CameraRig {
  const middle = centreOf(stage.bounds);
  const start = home(stage);
  const x = useSharedValue(start.x);
  const y = useSharedValue(start.y);
  const zoom = useSharedValue(start.zoom);
  const [resting, setResting] = useState(start);
  const settling = useRef<ReturnType<typeof setTimeout>>(undefined);

  const current = (): Camera => {
    'worklet';
    return confined(stage, { x: x.get(), y: y.get(), zoom: zoom.get() });
  };

  const settleAt = (camera: Camera): void => {
    clearTimeout(settling.current);
    settling.current = setTimeout(() => setResting(camera), SETTLE_MS);
  };
  useEffect(() => () => clearTimeout(settling.current), []);
  useAnimatedReaction(
    () => ({ x: x.get(), y: y.get(), zoom: zoom.get() }),
    (now, before) => {
      if (before && (now.x !== before.x || now.y !== before.y || now.zoom !== before.zoom))
        scheduleOnRN(settleAt, now);
    },
  );

  const style = useAnimatedStyle<ViewStyle>(() => {
    const camera = confined(stage, { x: x.get(), y: y.get(), zoom: zoom.get() });
    const scale = stage.fit * camera.zoom;
    return {
      transform: [
        { translateX: (middle.x - camera.x) * scale },
        { translateY: (middle.y - camera.y) * scale },
        { scale: camera.zoom },
      ],
    };
  });

  return {
    style,
    resting: confined(stage, resting),
    current,
    glideTo: (camera) => {
      const target = confined(stage, camera);
      setResting(target);
      x.set(withTiming(target.x, GLIDE));
      y.set(withTiming(target.y, GLIDE));
      zoom.set(withTiming(target.zoom, GLIDE));
    },
    jumpTo: (camera) => {
      'worklet';
      const target = confined(stage, camera);
      x.set(target.x);
      y.set(target.y);
      zoom.set(target.zoom);
    },
    coast: (velocity) => {
      'worklet';
      const scale = stage.fit * zoom.get();
      const limits = travel(stage, zoom.get());
      x.set(withDecay({ velocity: -velocity.x / scale, clamp: limits.x }));
      y.set(withDecay({ velocity: -velocity.y / scale, clamp: limits.y }));
    },
  };
}
