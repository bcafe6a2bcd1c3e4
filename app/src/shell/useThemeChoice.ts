import { useEffect } from 'react';
import { Appearance, Platform } from 'react-native';

import { usePorts } from '#ports/usePorts.ts';
import { themeSetting, type ThemeChoice } from '#store/settings/themeSetting.ts';
import { useSetting } from '#store/settings/useSetting.ts';

const SYSTEM_SCHEMES = { system: 'auto', light: 'light', dark: 'dark', night: 'dark' } as const;

/** The pilot's theme, or undefined while it cannot be known. */
export function useThemeChoice(): ThemeChoice | undefined {
  const { launchTheme } = usePorts().system;
  const { status, data: stored } = useSetting(themeSetting);

  useEffect(() => {
    if (!stored) return;
    launchTheme?.set(stored);
    // The phone's own dialogs and share sheet must not flash white at night either.
    if (Platform.OS !== 'web') Appearance.setColorScheme(SYSTEM_SCHEMES[stored]);
  }, [stored, launchTheme]);

  if (status === 'loading' && !launchTheme) return undefined;
  return stored ?? (launchTheme?.get() as ThemeChoice | null | undefined) ?? themeSetting.fallback;
}
