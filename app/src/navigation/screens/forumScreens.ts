import { lazyScreen } from '../lazyScreen.ts';

export const forumScreens = {
  ForumHome: {
    screen: lazyScreen(
      async () => (await import('#features/forum/home/ForumHomeScreen.tsx')).ForumHomeScreen,
    ),
    linking: '',
    options: { title: 'Forum' },
  },
};
