import type { Setting } from './setting.ts';

export type ThemeChoice = 'system' | 'light' | 'dark' | 'night';

export const themeSetting: Setting<ThemeChoice> = {
  key: 'theme',
  fallback: 'system',
  backedUp: true,
};
