import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

const TAKES_EVERY_KEY = 'input, textarea, [aria-modal]';
const TAKES_PRESS_KEYS = 'a, button, [role=button], [role=checkbox], [role=radio], [role=tab]';

/** Keyboard shortcuts for the screen in view, by `KeyboardEvent.key`. Only browsers have them. */
export function useKeys(handlers: Record<string, () => void>): void {
  const focused = useIsFocused();

  const onKeyDown = useEffectEvent((event: KeyboardEvent, tabbing: boolean) => {
    const handler = handlers[event.key];
    const target = event.target as Element;
    if (!handler || event.ctrlKey || event.metaKey || event.altKey) return;
    if (target.closest(TAKES_EVERY_KEY)) return;
    // Space presses a control that the user tabbed to, but not one that merely kept a click's focus.
    const presses = event.key === ' ' || event.key === 'Enter';
    if (presses && tabbing && target.closest(TAKES_PRESS_KEYS)) return;
    event.preventDefault();
    event.stopPropagation();
    if (presses && target instanceof HTMLElement) target.blur();
    handler();
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !focused) return;
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    let tabbing = false;
    window.addEventListener('pointerdown', () => (tabbing = false), options);
    window.addEventListener(
      'keydown',
      (event) => {
        if (event.key === 'Tab') tabbing = true;
        onKeyDown(event, tabbing);
      },
      options,
    );
    return () => listening.abort();
  }, [focused]);
}
