import { centreOf, type Point, type Rect, scaleToFit, type Size } from '@checkride/core/drills';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useKeys } from '../useKeys.ts';
import { useLandscape } from '../useLandscape.ts';
import { useSize } from '../useSize.ts';
import { home, inView, zoomedAbout } from './camera.ts';
import { useCamera } from './useCamera.ts';
import { useWheelZoom } from './useWheelZoom.ts';
import { useZoomGestures } from './useZoomGestures.ts';
import { ZOOM_BUTTONS_DEPTH, ZoomButtons } from './ZoomButtons.tsx';

const ZOOM_STEP = 1.6;
/** Shares of the frame: how far a button pans, and how much a focused thing fills. */
const PAN_STEP = 0.4;
const FOCUS_FILL = 0.7;

/** How the picture shows whenever it is at rest. */
export interface ZoomState {
  /** Points to one of the picture's units at 1×, which is how it is laid out. */
  fit: number;
  zoom: number;
  visible: Rect;
}

interface Props {
  /** At 1× a picture shows whole, on black. A page stays large enough to read, and scrolls. */
  kind?: 'picture' | 'page';
  /** What a screen reader calls the picture. */
  label: string;
  /** The picture's extent, in its own units. Taps and `focus` are in the same. */
  bounds: Rect;
  /** A part of the picture to move in on. */
  focus?: Rect;
  onTap?: (point: Point) => void;
  children: (state: ZoomState) => ReactNode;
}

/** A picture to pinch, pan and double-tap back to 1×, with buttons, keys and the wheel too. */
export function ZoomView(props: Props): ReactNode {
  const [size, onLayout] = useSize();
  return (
    <GestureHandlerRootView style={styles.fill}>
      <View testID="zoom-view" style={styles.fill} onLayout={onLayout}>
        {size && <MeasuredZoomView {...props} size={size} />}
      </View>
    </GestureHandlerRootView>
  );
}

function MeasuredZoomView({
  kind = 'picture',
  label,
  bounds,
  focus,
  onTap,
  children,
  size,
}: Props & { size: Size }): ReactNode {
  const wide = useLandscape();
  const frame = wide
    ? { ...size, width: size.width - ZOOM_BUTTONS_DEPTH }
    : { ...size, height: size.height - ZOOM_BUTTONS_DEPTH };
  const readable = kind === 'page' ? Math.min(1, frame.width / bounds.width) : 0;
  const fit = Math.max(scaleToFit(bounds, frame), readable);
  const stage = { bounds, frame, fit };
  const rig = useCamera(stage);
  const { resting, glideTo } = rig;
  const visible = inView(stage, resting);

  const reset = (): void => glideTo(home(stage));
  const zoomIn = (): void => glideTo({ ...resting, zoom: resting.zoom * ZOOM_STEP });
  const zoomOut = (): void => glideTo({ ...resting, zoom: resting.zoom / ZOOM_STEP });
  const pan = (right: number, down: number): void =>
    glideTo({
      zoom: resting.zoom,
      x: resting.x + right * PAN_STEP * visible.width,
      y: resting.y + down * PAN_STEP * visible.height,
    });

  const gestures = useZoomGestures(stage, rig, (point) => onTap?.(point), reset);
  const wheelTarget = useWheelZoom((about, factor) =>
    rig.jumpTo(zoomedAbout(stage, rig.current(), about, factor)),
  );
  useKeys({
    '+': zoomIn,
    '=': zoomIn,
    '-': zoomOut,
    '0': reset,
    ArrowLeft: () => pan(-1, 0),
    ArrowRight: () => pan(1, 0),
    ArrowUp: () => pan(0, -1),
    ArrowDown: () => pan(0, 1),
  });

  const moveInOn = useEffectEvent((box: Rect) =>
    glideTo({ ...centreOf(box), zoom: (FOCUS_FILL * scaleToFit(box, frame)) / fit }),
  );
  useEffect(() => {
    if (focus) moveInOn(focus);
  }, [focus]);

  return (
    <View ref={wheelTarget} style={[StyleSheet.absoluteFill, wide && styles.wide]}>
      <GestureDetector gesture={gestures}>
        <View
          accessible
          role="img"
          aria-label={label}
          style={[styles.frame, kind === 'picture' && styles.black, frame]}
        >
          <Animated.View
            aria-hidden
            style={[
              styles.picture,
              { width: bounds.width * fit, height: bounds.height * fit },
              rig.style,
            ]}
          >
            {children({ fit, zoom: resting.zoom, visible })}
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        <ZoomButtons
          zoom={resting.zoom}
          upright={wide}
          onZoomIn={zoomIn}
          onZoomOut={zoomOut}
          onReset={reset}
          onPan={pan}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wide: { flexDirection: 'row' },
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  black: { backgroundColor: 'black' },
  // No `will-change`: it spares browsers some drawing, but Chromium then leaves the picture soft.
  picture: { pointerEvents: 'none' },
  buttons: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
