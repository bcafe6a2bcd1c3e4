import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Screen } from '#ui/Screen.tsx';
import { ThemeContext } from '#ui/theme/useTheme.ts';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

import { useDarkTheme } from './useDarkTheme.ts';

/** A dark, edge-to-edge screen for moving pictures. The tab bar makes way for it. */
export function Darkroom({ children }: { children: ReactNode }): ReactNode {
  const navigation = useAppNavigation();
  const focused = useIsFocused();
  const theme = useDarkTheme();
  const { background, text } = theme.colors;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerStyle: { backgroundColor: background },
      headerTintColor: text,
      headerShadowVisible: false,
    });
  }, [navigation, background, text]);

  return (
    <ThemeContext value={theme}>
      {focused && <StatusBar style="light" />}
      <SafeAreaView edges={['bottom']} style={{ flex: 1, backgroundColor: background }}>
        <Screen layout="bleed">{children}</Screen>
      </SafeAreaView>
    </ThemeContext>
  );
}
