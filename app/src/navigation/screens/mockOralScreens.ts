import { lazyScreen } from '../lazyScreen.ts';

export const mockOralScreens = {
  MockOral: {
    screen: lazyScreen(
      async () => (await import('#features/study/oral/MockOralScreen.tsx')).MockOralScreen,
    ),
    linking: 'mock-oral',
    options: { title: 'Mock Oral' },
  },
  OralSitting: {
    screen: lazyScreen(
      async () => (await import('#features/study/oral/OralSittingScreen.tsx')).OralSittingScreen,
    ),
    linking: 'mock-oral/:oralId',
    options: { title: 'Mock Oral' },
  },
  ExamDay: {
    screen: lazyScreen(
      async () => (await import('#features/study/oral/ExamDayScreen.tsx')).ExamDayScreen,
    ),
    linking: 'exam-day',
    options: { title: 'Exam Day' },
  },
};
