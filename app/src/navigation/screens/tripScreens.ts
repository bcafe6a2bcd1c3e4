import { lazyScreen } from '../lazyScreen.ts';

export const tripScreens = {
  Trip: {
    screen: lazyScreen(
      async () => (await import('#features/tools/trip/TripScreen.tsx')).TripScreen,
    ),
    linking: 'trip',
    options: { title: 'Prepare the trip' },
  },
  TripLoading: {
    screen: lazyScreen(
      async () => (await import('#features/tools/trip/TripLoadingScreen.tsx')).TripLoadingScreen,
    ),
    linking: 'trip/loading',
    options: { title: 'Weight and balance' },
  },
  TripTakeoff: {
    screen: lazyScreen(
      async () => (await import('#features/tools/trip/RunwayScreens.tsx')).TripTakeoffScreen,
    ),
    linking: 'trip/takeoff',
    options: { title: 'Takeoff' },
  },
  TripLanding: {
    screen: lazyScreen(
      async () => (await import('#features/tools/trip/RunwayScreens.tsx')).TripLandingScreen,
    ),
    linking: 'trip/landing',
    options: { title: 'Landing' },
  },
  TripLog: {
    screen: lazyScreen(
      async () => (await import('#features/tools/trip/TripLogScreen.tsx')).TripLogScreen,
    ),
    linking: 'trip/log',
    options: { title: 'Navigation log' },
  },
};
