import { lazyScreen } from '../lazyScreen.ts';

export const settingsScreens = {
  Settings: {
    screen: lazyScreen(
      async () => (await import('#features/study/settings/SettingsScreen.tsx')).SettingsScreen,
    ),
    linking: 'settings',
    options: { title: 'Settings' },
  },
  About: {
    screen: lazyScreen(
      async () => (await import('#features/study/settings/AboutScreen.tsx')).AboutScreen,
    ),
    linking: 'about',
    options: { title: 'About' },
  },
};
