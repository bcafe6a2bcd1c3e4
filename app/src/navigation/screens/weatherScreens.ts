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
    screen: lazyScreen(
      async () => (await import('#features/weather/airport/AirportScreen.tsx')).AirportScreen,
    ),
    linking: ':code',
    options: { title: 'Airport' },
  },
};
