import { lazyScreen } from '../lazyScreen.ts';

export const videoScreens = {
  VideoLibrary: {
    screen: lazyScreen(
      async () => (await import('#features/videos/library/LibraryScreen.tsx')).LibraryScreen,
    ),
    linking: '',
    options: { title: 'Videos' },
  },
  VideoCategories: {
    screen: lazyScreen(
      async () =>
        (await import('#features/videos/categories/CategoriesScreen.tsx')).CategoriesScreen,
    ),
    linking: 'categories',
    options: { title: 'Categories' },
  },
  VideoRecorder: {
    screen: lazyScreen(
      async () => (await import('#features/videos/recorder/RecorderScreen.tsx')).RecorderScreen,
    ),
    linking: 'record',
    options: { title: 'Recorder' },
  },
  SaveVideo: {
    screen: lazyScreen(
      async () => (await import('#features/videos/save/SaveVideoScreen.tsx')).SaveVideoScreen,
    ),
    linking: 'save/:videoId',
    options: { title: 'Save video' },
  },
  VideoPlayer: {
    screen: lazyScreen(
      async () => (await import('#features/videos/player/PlayerScreen.tsx')).PlayerScreen,
    ),
    linking: 'play/:videoId',
    options: { title: 'Video' },
  },
};
