import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

/** Kept from one sheet to the next, since a menu's item is gone once the sheet that it opens is. */
let lastOpener: HTMLElement | undefined;

function findOpener(): HTMLElement | undefined {
  if (Platform.OS !== 'web') return undefined;
  const focused = document.activeElement;
  if (focused instanceof HTMLElement && !focused.closest('[aria-modal]')) lastOpener = focused;
  return lastOpener;
}

/** Mends two ways in which react-native-web's modal mishandles a field with `autoFocus`. */
export function useSheetFocus(): void {
  // A menu that closes as this sheet opens takes the focus away from the field.
  const field = useRef<HTMLElement>(null);
  useLayoutEffect(() => {
    if (Platform.OS === 'web') field.current = document.querySelector('[aria-modal] input:focus');
  }, []);
  useEffect(() => field.current?.focus(), []);

  // On closing, the modal takes the field for the control that opened it.
  const [opener] = useState(findOpener);
  useEffect(
    () => () => {
      if (opener && document.activeElement === document.body) opener.focus({ preventScroll: true });
    },
    [opener],
  );
}
