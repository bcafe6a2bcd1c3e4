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
import { scheduleOnRN } from 'react-native-worklets';

import { pointUnder, type Stage, zoomedAbout } from './camera.ts';
import type { CameraRig } from './useCamera.ts';

const TAP_SLOP = 12;
/** A single tap waits this long for a second. */
const DOUBLE_TAP_MS = 250;

export function useZoomGestures(
  stage: Stage,
  { current, jumpTo, coast }: CameraRig,
  onTap: (point: Point) => void,
  onDoubleTap: () => void,
): ComposedGesture {
  const pinch = usePinchGesture({
    onUpdate: ({ focalX, focalY, scaleChange }) => {
      'worklet';
      jumpTo(zoomedAbout(stage, current(), { x: focalX, y: focalY }, scaleChange));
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
