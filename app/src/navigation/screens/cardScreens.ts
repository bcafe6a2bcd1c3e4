import { createElement, type ReactNode } from 'react';

import { MenuHeaderButtons } from '#features/study/menu/MenuHeaderButtons.tsx';
import { StudyMenuScreen } from '#features/study/menu/StudyMenuScreen.tsx';

import { lazyScreen } from '../lazyScreen.ts';
import { swipesOfItsOwn } from '../swipesOfItsOwn.ts';

const splitIds = (ids: string): string[] => ids.split(',');
const joinIds = (ids: string[]): string => ids.join(',');

export const cardScreens = {
  StudyMenu: {
    screen: StudyMenuScreen,
    linking: '',
    options: { title: 'Study', headerRight: (): ReactNode => createElement(MenuHeaderButtons) },
  },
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
  OralDecks: {
    screen: lazyScreen(
      async () => (await import('#features/study/oralDecks/OralDecksScreen.tsx')).OralDecksScreen,
    ),
    linking: 'oral-exam',
    options: { title: 'Oral Exam' },
  },
  CardSearch: {
    screen: lazyScreen(
      async () => (await import('#features/study/search/CardSearchScreen.tsx')).CardSearchScreen,
    ),
    linking: 'search',
    options: { title: 'Search' },
  },
  QuizSetup: {
    screen: lazyScreen(
      async () => (await import('#features/study/quiz/QuizSetupScreen.tsx')).QuizSetupScreen,
    ),
    linking: 'quiz',
    options: { title: 'Quiz setup' },
  },
  QuizRun: {
    screen: lazyScreen(
      async () => (await import('#features/study/quiz/QuizRunScreen.tsx')).QuizRunScreen,
    ),
    linking: {
      path: 'quiz/run/:categoryIds',
      parse: { categoryIds: splitIds, questions: Number },
      stringify: { categoryIds: joinIds },
    },
    options: { title: 'Quiz' },
  },
  QuizRetry: {
    screen: lazyScreen(
      async () => (await import('#features/study/quiz/QuizRetryScreen.tsx')).QuizRetryScreen,
    ),
    linking: 'quiz/retry/:attemptId',
    options: { title: 'Retry missed' },
  },
  QuizResult: {
    screen: lazyScreen(
      async () => (await import('#features/study/quiz/QuizResultScreen.tsx')).QuizResultScreen,
    ),
    linking: 'quiz/result/:attemptId',
    options: { title: 'Quiz result' },
  },
  MyCards: {
    screen: lazyScreen(
      async () => (await import('#features/study/myCards/MyCardsScreen.tsx')).MyCardsScreen,
    ),
    linking: 'my-cards',
    options: { title: 'My Cards' },
  },
  Category: {
    screen: lazyScreen(
      async () => (await import('#features/study/myCards/CategoryScreen.tsx')).CategoryScreen,
    ),
    linking: 'my-cards/:categoryId',
    options: { title: 'Category' },
  },
  CardEditor: {
    screen: lazyScreen(
      async () => (await import('#features/study/myCards/CardEditorScreen.tsx')).CardEditorScreen,
    ),
    linking: 'my-cards/:categoryId/card/:cardId?',
    options: { title: 'New card' },
  },
};
