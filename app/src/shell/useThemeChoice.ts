import { useEffect } from 'react';

import { usePorts } from '#ports/usePorts.ts';
import { themeSetting, type ThemeChoice } from '#store/settings/themeSetting.ts';
import { useSetting } from '#store/settings/useSetting.ts';

/** The pilot's theme, or undefined while it cannot be known. */
export function useThemeChoice(): ThemeChoice | undefined {
  const { launchTheme } = usePorts().system;
  const { status, data: stored } = useSetting(themeSetting);

  useEffect(() => {
    if (stored) launchTheme?.set(stored);
  }, [stored, launchTheme]);

  if (status === 'loading' && !launchTheme) return undefined;
  return stored ?? (launchTheme?.get() as ThemeChoice | null | undefined) ?? themeSetting.fallback;
}
