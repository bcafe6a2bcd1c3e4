import type { Point } from '@checkride/core/drills';
import { type ComponentRef, type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import { Platform, type View } from 'react-native';

const ZOOM_PER_PIXEL = { wheel: 0.002, trackpadPinch: 0.01 };

/** Gives a ref for the view over which a mouse wheel or a trackpad zooms. Only browsers have them. */
export function useWheelZoom(
  zoom: (about: Point, factor: number) => void,
): RefObject<ComponentRef<typeof View> | null> {
  const view = useRef<ComponentRef<typeof View>>(null);
  const onZoom = useEffectEvent(zoom);

  useEffect(() => {
    const element: unknown = view.current;
    if (Platform.OS !== 'web' || !(element instanceof HTMLElement)) return;
    const onWheel = (event: WheelEvent): void => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      // Browsers report a trackpad's pinch as the wheel with Control held.
      const rate = ZOOM_PER_PIXEL[event.ctrlKey ? 'trackpadPinch' : 'wheel'];
      onZoom({ x: event.clientX - left, y: event.clientY - top }, Math.exp(-event.deltaY * rate));
    };
    element.addEventListener('wheel', onWheel, { passive: false });
    return () => element.removeEventListener('wheel', onWheel);
  }, []);

  return view;
}
