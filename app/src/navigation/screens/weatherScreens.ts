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
};
