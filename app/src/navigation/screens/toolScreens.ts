import { lazyScreen } from '../lazyScreen.ts';

export const toolScreens = {
  ToolsMenu: {
    screen: lazyScreen(
      async () => (await import('#features/tools/menu/ToolsMenuScreen.tsx')).ToolsMenuScreen,
    ),
    linking: '',
    options: { title: 'Tools' },
  },
  Converter: {
    screen: lazyScreen(
      async () => (await import('#features/tools/converter/ConverterScreen.tsx')).ConverterScreen,
    ),
    linking: 'converter',
    options: { title: 'Converter' },
  },
  Route: {
    screen: lazyScreen(
      async () => (await import('#features/tools/route/RouteScreen.tsx')).RouteScreen,
    ),
    linking: 'route',
    options: { title: 'Route distance' },
  },
  Track: {
    screen: lazyScreen(
      async () => (await import('#features/tools/track/TrackScreen.tsx')).TrackScreen,
    ),
    linking: 'track',
    options: { title: 'GPS track' },
  },
  SavedTracks: {
    screen: lazyScreen(
      async () =>
        (await import('#features/tools/savedTracks/SavedTracksScreen.tsx')).SavedTracksScreen,
    ),
    linking: 'tracks',
    options: { title: 'Saved tracks' },
  },
  SavedTrack: {
    screen: lazyScreen(
      async () =>
        (await import('#features/tools/savedTracks/SavedTrackScreen.tsx')).SavedTrackScreen,
    ),
    linking: 'tracks/:id',
    options: { title: 'Saved track' },
  },
};
