import { createContext, use } from 'react';

import { themes, type Theme } from './themes.ts';

/** Dark until the pilot's choice is known, like the splash screen. */
export const ThemeContext = createContext<Theme>(themes.dark);

export function useTheme(): Theme {
  return use(ThemeContext);
}
