import { lazyScreen } from '../lazyScreen.ts';

export const videoScreens = {
  VideoLibrary: {
    screen: lazyScreen(
      async () => (await import('#features/videos/library/LibraryScreen.tsx')).LibraryScreen,
    ),
    linking: '',
    options: { title: 'Videos' },
  },
};
