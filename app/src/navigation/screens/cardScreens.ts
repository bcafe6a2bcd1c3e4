import { StudyMenuScreen } from '#features/study/menu/StudyMenuScreen.tsx';

import { lazyScreen } from '../lazyScreen.ts';

const splitIds = (ids: string) => ids.split(',');
const joinIds = (ids: string[]) => ids.join(',');

/** iOS would take a swipe to the previous card for a swipe back. The screen's edge still goes back. */
const swipesOfItsOwn = { fullScreenGestureEnabled: false };

export const cardScreens = {
  StudyMenu: { screen: StudyMenuScreen, linking: '', options: { title: 'Study' } },
  Deck: {
    screen: lazyScreen(
      async () => (await import('#features/study/deck/DeckScreen.tsx')).DeckScreen,
    ),
    linking: 'deck/:deckId',
    options: { title: 'Flashcards', ...swipesOfItsOwn },
  },
  Practice: {
    screen: lazyScreen(
      async () => (await import('#features/study/deck/PracticeScreen.tsx')).PracticeScreen,
    ),
    linking: {
      path: 'practice/:cardIds',
      parse: { cardIds: splitIds },
      stringify: { cardIds: joinIds },
    },
    options: { title: 'Practice', ...swipesOfItsOwn },
  },
};
