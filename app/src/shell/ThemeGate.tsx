import { AtkinsonHyperlegibleMono_500Medium } from '@expo-google-fonts/atkinson-hyperlegible-mono/500Medium';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { Platform, useColorScheme } from 'react-native';

import { themes } from '#ui/theme/themes.ts';
import { fonts } from '#ui/theme/tokens.ts';
import { ThemeContext } from '#ui/theme/useTheme.ts';

import { Backdrop } from './Backdrop.tsx';
import { useThemeChoice } from './useThemeChoice.ts';

const FONT_FILES = {
  [fonts.regular]: Inter_400Regular,
  [fonts.strong]: Inter_600SemiBold,
  [fonts.mono]: AtkinsonHyperlegibleMono_500Medium,
};

/** Shows its children in the pilot's theme, once that is known. */
export function ThemeGate({ children }: { children: ReactNode }): ReactNode {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const choice = useThemeChoice();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);

  // A browser redraws text when its font arrives. A phone does not.
  const awaitingFonts = Platform.OS !== 'web' && !fontsLoaded && !fontError;
  if (!choice || awaitingFonts) return null;

  return (
    <ThemeContext value={themes[choice === 'system' ? system : choice]}>
      <Backdrop>{children}</Backdrop>
    </ThemeContext>
  );
}
