import { lazyScreen } from '../lazyScreen.ts';

export const toolScreens = {
  ToolsMenu: {
    screen: lazyScreen(
      async () => (await import('#features/tools/menu/ToolsMenuScreen.tsx')).ToolsMenuScreen,
    ),
    linking: '',
    options: { title: 'Tools' },
  },
};
