import type { System } from '#ports/System.ts';

const KEY = 'launch-theme';

export function createLaunchTheme(): System['launchTheme'] {
  try {
    const { localStorage } = window;
    return {
      get: () => localStorage.getItem(KEY),
      set: (choice) => localStorage.setItem(KEY, choice),
    };
  } catch {
    // Site data is blocked. The store will not open either, and says so.
    return undefined;
  }
}
