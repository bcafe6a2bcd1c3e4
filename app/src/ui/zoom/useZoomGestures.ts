import type { Point } from '@checkride/core/drills';
import {
  type ComposedGesture,
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { pointUnder, type Stage, zoomedAbout } from './camera.ts';
import type { CameraRig } from './useCamera.ts';

const TAP_SLOP = 12;
/** A single tap waits this long for a second. */
const DOUBLE_TAP_MS = 250;

function spanOf([a, b, third]: Point[]): { middle: Point; length: number } | null {
  'worklet';
  if (!a || !b || third) return null;
  return {
    middle: { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 },
    length: Math.hypot(a.x - b.x, a.y - b.y),
  };
}

export function useZoomGestures(
  stage: Stage,
  { current, jumpTo, coast }: CameraRig,
  onTap: (point: Point) => void,
  onDoubleTap: () => void,
): ComposedGesture {
  // The pinch's own scale ignores about the first centimeter, so the fingers are followed directly.
  const spread = useSharedValue(0);
  const pinch = usePinchGesture({
    onTouchesDown: ({ allTouches }) => {
      'worklet';
      spread.set(spanOf(allTouches)?.length ?? 0);
    },
    onTouchesMove: ({ allTouches }) => {
      'worklet';
      const span = spanOf(allTouches);
      if (span && spread.get() > 0)
        jumpTo(zoomedAbout(stage, current(), span.middle, span.length / spread.get()));
      spread.set(span?.length ?? 0);
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { x, y, zoom } = current();
      const scale = stage.fit * zoom;
      jumpTo({ zoom, x: x - changeX / scale, y: y - changeY / scale });
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      coast({ x: velocityX, y: velocityY });
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_MS,
    maxDistance: TAP_SLOP * 3,
    onActivate: () => {
      'worklet';
      scheduleOnRN(onDoubleTap);
    },
  });
  const tap = useTapGesture({
    maxDistance: TAP_SLOP,
    onActivate: (touch) => {
      'worklet';
      scheduleOnRN(onTap, pointUnder(stage, current(), touch));
    },
  });
  return useCompetingGestures(
    useSimultaneousGestures(pinch, pan),
    useExclusiveGestures(doubleTap, tap),
  );
}
