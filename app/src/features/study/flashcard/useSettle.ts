import { useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

import { useReducedMotion } from '#ui/useReducedMotion.ts';

const DURATION_MS = 180;

/** An offset that rests at zero, and a function that eases it back there, from `from` if given. */
export function useSettle(): [offset: Animated.Value, settle: (from?: number) => void] {
  const [offset] = useState(() => new Animated.Value(0));
  const reducedMotion = useReducedMotion();

  function settle(from?: number): void {
    if (reducedMotion) return offset.setValue(0);
    if (from !== undefined) offset.setValue(from);
    Animated.timing(offset, {
      toValue: 0,
      duration: DURATION_MS,
      easing: Easing.out(Easing.poly(3)),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }

  return [offset, settle];
}
