import { createStaticNavigation, type Theme as NavigationTheme } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { FocusRing } from '#ui/FocusRing.tsx';
import type { Theme } from '#ui/theme/themes.ts';
import { fonts } from '#ui/theme/tokens.ts';
import { useTheme } from '#ui/theme/useTheme.ts';

import { nearestState } from './nearestState.ts';
import { Tabs } from './Tabs.tsx';

// Phones do this by default. Without it, a browser's Tab key wanders through the covered tabs.
if (Platform.OS === 'web') enableScreens();

const Container = createStaticNavigation(Tabs);

const linking = { enabled: true, prefixes: ['checkride://'], getStateFromPath: nearestState };

const documentTitle = {
  formatter: (options?: { title?: string }) =>
    [options?.title, 'Checkride Study'].filter(Boolean).join(' · '),
};

function toNavigationTheme({ name, colors }: Theme): NavigationTheme {
  const regular = { fontFamily: fonts.regular, fontWeight: 'normal' } as const;
  const strong = { ...regular, fontFamily: fonts.strong };
  return {
    dark: name !== 'light',
    colors: {
      ...colors,
      primary: colors.action,
      border: colors.hairline,
      notification: colors.danger,
    },
    fonts: { regular, medium: strong, bold: strong, heavy: strong },
  };
}

export function Navigation(): ReactNode {
  const theme = useTheme();
  return (
    <>
      <FocusRing />
      <Container linking={linking} documentTitle={documentTitle} theme={toNavigationTheme(theme)} />
    </>
  );
}
