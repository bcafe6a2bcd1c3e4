import { useLayoutEffect } from 'react';

import { useAppNavigation } from './useAppNavigation.ts';

/** Replaces the screen's title once the name of what it shows is known. */
export function useTitle(title: string | undefined): void {
  const navigation = useAppNavigation();
  useLayoutEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);
}
