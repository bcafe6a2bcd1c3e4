import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useTheme } from './theme/useTheme.ts';

/**
 * Styles the keyboard's focus in a browser, whose own ring is white at night and is cut off by
 * whatever clips. This one lies inside the control, in two tones so that it shows on any fill.
 */
export function FocusRing(): ReactNode {
  const { colors } = useTheme();
  if (Platform.OS !== 'web') return null;
  return (
    <style>{`
      body :focus-visible:not([tabindex='-1']) {
        outline: 2px solid ${colors.action};
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px ${colors.card};
      }
      [tabindex='-1']:focus { outline: none; }
    `}</style>
  );
}
