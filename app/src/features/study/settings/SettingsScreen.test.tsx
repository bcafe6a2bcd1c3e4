import { expect, test } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';

import { readSetting } from '#store/settings/setting.ts';
import { themeSetting } from '#store/settings/themeSetting.ts';
import { renderApp } from '#testing/renderApp.tsx';
import { themes } from '#ui/theme/themes.ts';

test('choosing a theme applies and stores it', async () => {
  const { store } = await renderApp('/study/settings');
  await userEvent.press(await screen.findByRole('radio', { name: 'Night' }));

  await screen.findByRole('radio', { name: 'Night', checked: true });
  expect(screen.getByText('About')).toHaveStyle({ color: themes.night.colors.text });
  expect(await readSetting(store, themeSetting)).toBe('night');
});

test('About names the aircraft and says what the content is', async () => {
  await renderApp('/study/about');

  expect(await screen.findByText(/162PHUS-04/)).toBeOnTheScreen();
  expect(screen.getByText(/model-written/)).toBeOnTheScreen();
  expect(screen.getByText(/own POH governs/)).toBeOnTheScreen();
  expect(screen.getByText(/not affiliated with Cessna/)).toBeOnTheScreen();
});
