import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** Kept from one sheet to the next, since a menu's item is gone once the sheet that it opens is. */
let lastOpener: HTMLElement | undefined;

function findOpener(): HTMLElement | undefined {
  if (Platform.OS !== 'web') return undefined;
  const focused = document.activeElement;
  if (focused instanceof HTMLElement && !focused.closest('[aria-modal]')) lastOpener = focused;
  return lastOpener;
}

/**
 * Gives the focus back to the control that opened a sheet. react-native-web tries to, but looks
 * for that control only after a field in the sheet has taken the focus.
 */
export function useFocusReturn(): void {
  const [opener] = useState(findOpener);
  useEffect(
    () => () => {
      if (opener && document.activeElement === document.body) opener.focus({ preventScroll: true });
    },
    [opener],
  );
}
