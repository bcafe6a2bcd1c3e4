import { useEffectEvent, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Animated, PanResponder, StyleSheet, View } from 'react-native';

import { useSettle } from './useSettle.ts';

const DRAG_STARTS_AT = 12;
const SWIPE = { distance: 72, velocity: 0.4 };
const SLIDE_IN_FROM = 64;

interface Props {
  /** When this rises the content slides in from the right, and when it falls from the left. */
  position: number;
  onSwipe: (step: 1 | -1) => void;
  children: ReactNode;
}

/** Follows a sideways drag, and reports a swipe to the left as a step forward. */
export function Swipeable({ position, onSwipe, children }: Props): ReactNode {
  const [translateX, settle] = useSettle();
  const [dragging, setDragging] = useState(false);

  const shown = useRef(position);
  const slideIn = useEffectEvent((step: number) => settle(Math.sign(step) * SLIDE_IN_FROM));
  useLayoutEffect(() => {
    if (position !== shown.current) slideIn(position - shown.current);
    shown.current = position;
  }, [position]);

  function letGo(): void {
    setDragging(false);
    settle();
  }

  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
      Math.abs(dx) > DRAG_STARTS_AT && Math.abs(dx) > Math.abs(dy),
    onPanResponderGrant: () => setDragging(true),
    onPanResponderMove: (_, { dx }) => translateX.setValue(dx),
    onPanResponderTerminationRequest: () => false,
    onPanResponderTerminate: letGo,
    onPanResponderRelease(_, { dx, vx }) {
      letGo();
      const flicked = Math.sign(dx) * vx > SWIPE.velocity;
      if (flicked || Math.abs(dx) > SWIPE.distance) onSwipe(dx < 0 ? 1 : -1);
    },
  });

  return (
    <View {...panHandlers} style={[styles.fill, dragging && styles.dragging]}>
      <Animated.View style={[styles.fill, { transform: [{ translateX }] }]}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A browser would otherwise end a mouse drag with a click on the content.
  dragging: { pointerEvents: 'box-only' },
});
