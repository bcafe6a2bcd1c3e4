import { lazyScreen } from '../lazyScreen.ts';
import { swipesOfItsOwn } from '../swipesOfItsOwn.ts';

export const cockpitScreens = {
  MemoryItems: {
    screen: lazyScreen(
      async () => (await import('#features/study/memory/MemoryItemsScreen.tsx')).MemoryItemsScreen,
    ),
    linking: 'memory',
    options: { title: 'Memory Items' },
  },
  MemoryItem: {
    screen: lazyScreen(
      async () => (await import('#features/study/memory/MemoryItemScreen.tsx')).MemoryItemScreen,
    ),
    linking: 'memory/:procedureId',
    options: { title: 'Memory item', ...swipesOfItsOwn },
  },
  Panel: {
    screen: lazyScreen(
      async () => (await import('#features/study/panel/PanelScreen.tsx')).PanelScreen,
    ),
    linking: 'panel',
    options: { title: 'Cockpit Panel', ...swipesOfItsOwn },
  },
  CockpitPhotos: {
    screen: lazyScreen(
      async () =>
        (await import('#features/study/photos/CockpitPhotosScreen.tsx')).CockpitPhotosScreen,
    ),
    linking: 'panel/photos',
    options: { title: 'My cockpit photos' },
  },
  CockpitPhoto: {
    screen: lazyScreen(
      async () =>
        (await import('#features/study/photos/CockpitPhotoScreen.tsx')).CockpitPhotoScreen,
    ),
    linking: 'panel/photos/:photoId',
    options: { title: 'Cockpit photo', ...swipesOfItsOwn },
  },
  Drills: {
    screen: lazyScreen(
      async () => (await import('#features/study/drills/DrillsScreen.tsx')).DrillsScreen,
    ),
    linking: 'drills',
    options: { title: 'Cockpit Drills' },
  },
  FindControl: {
    screen: lazyScreen(
      async () => (await import('#features/study/drills/FindControlScreen.tsx')).FindControlScreen,
    ),
    linking: 'drills/find',
    options: { title: 'Find the control' },
  },
  FlyEmergency: {
    screen: lazyScreen(
      async () =>
        (await import('#features/study/drills/FlyEmergencyScreen.tsx')).FlyEmergencyScreen,
    ),
    linking: 'drills/fly/:procedureId/:scope',
    options: { title: 'Fly the emergency' },
  },
  Recite: {
    screen: lazyScreen(
      async () => (await import('#features/study/drills/ReciteScreen.tsx')).ReciteScreen,
    ),
    linking: 'drills/recite/:procedureId/:scope',
    options: { title: 'Recite' },
  },
};
