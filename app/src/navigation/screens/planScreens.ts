import { lazyScreen } from '../lazyScreen.ts';

export const planScreens = {
  Today: {
    screen: lazyScreen(
      async () => (await import('#features/study/today/TodayScreen.tsx')).TodayScreen,
    ),
    linking: 'today',
    options: { title: 'Today' },
  },
  StudyPlan: {
    screen: lazyScreen(
      async () => (await import('#features/study/plan/StudyPlanScreen.tsx')).StudyPlanScreen,
    ),
    linking: 'plan',
    options: { title: 'Study plan' },
  },
  Readiness: {
    screen: lazyScreen(
      async () => (await import('#features/study/readiness/ReadinessScreen.tsx')).ReadinessScreen,
    ),
    linking: 'readiness',
    options: { title: 'Readiness' },
  },
};
