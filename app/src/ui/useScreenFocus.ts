import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ComponentRef, type RefObject } from 'react';
import { Platform, type View } from 'react-native';

const isDrawn = (element: Element): boolean => element.getClientRects().length > 0;

/**
 * A browser drops the focus when the screen that held it is covered or closed. This gives it to
 * the screen now in view: to the control that it was left by, or else to the returned view.
 */
export function useScreenFocus(): RefObject<ComponentRef<typeof View> | null> {
  const inView = useIsFocused();
  const screen = useRef<ComponentRef<typeof View>>(null);
  const lastFocused = useRef<EventTarget>(null);

  useEffect(() => {
    const root: unknown = screen.current;
    if (Platform.OS !== 'web' || !inView || !(root instanceof HTMLElement)) return;

    const { activeElement, body } = document;
    if (!activeElement || activeElement === body || !isDrawn(activeElement)) {
      const last = lastFocused.current;
      // Going back to a text field would raise a phone's keyboard.
      const returns = last instanceof HTMLButtonElement && isDrawn(last);
      (returns ? last : root).focus({ preventScroll: true });
    }

    const remember = ({ target }: FocusEvent): void => void (lastFocused.current = target);
    root.addEventListener('focusin', remember);
    return () => root.removeEventListener('focusin', remember);
  }, [inView]);

  return screen;
}
