import { hide } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '#ui/theme/useTheme.ts';

/** The ground under everything that the app shows. Its arrival ends the splash screen. */
export function Backdrop({ children }: { children: ReactNode }): ReactNode {
  const { name, colors } = useTheme();
  useEffect(() => {
    hide();
  }, []);

  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style={name === 'light' ? 'dark' : 'light'} />
      {children}
    </View>
  );
}
