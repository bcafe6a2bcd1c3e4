import { loadAirports } from '#catalog/airports.ts';

import { lazyScreen } from '../lazyScreen.ts';

export const weatherScreens = {
  WeatherSearch: {
    screen: lazyScreen(
      async () =>
        (await import('#features/weather/search/WeatherSearchScreen.tsx')).WeatherSearchScreen,
    ),
    linking: '',
    options: { title: 'Weather' },
  },
  Airport: {
    screen: lazyScreen(async () => {
      // The screen can show nothing without the list, so the two load side by side.
      const [{ AirportScreen }] = await Promise.all([
        import('#features/weather/airport/AirportScreen.tsx'),
        loadAirports(),
      ]);
      return AirportScreen;
    }),
    linking: ':code',
    options: { title: 'Airport' },
  },
};
