import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ErrorBoundary } from '#ui/ErrorBoundary.tsx';
import { fonts } from '#ui/theme/tokens.ts';

const screenOptions: NativeStackNavigationOptions = {
  headerBackButtonDisplayMode: 'minimal',
  headerTitleAlign: 'center',
  headerTitleStyle: { fontFamily: fonts.strong, fontSize: 17 },
};

export const stackDefaults = {
  screenOptions,
  // A fault in one screen leaves the header and the tabs working.
  screenLayout: ({ children }: { children: ReactElement }): ReactElement => (
    <ErrorBoundary>{children}</ErrorBoundary>
  ),
};
