import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '#ui/Button.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

import { TRIP_PARTS } from './tripParts.ts';

/** Leads through the trip's parts in order, and from the last to the overview. */
export function NextPartButton(): ReactNode {
  const navigation = useAppNavigation();
  const { name } = useRoute();
  const next = TRIP_PARTS[TRIP_PARTS.findIndex(({ screen }) => screen === name) + 1];
  return next ? (
    <Button
      label="Next"
      aria-label={`Next: ${next.title}`}
      grow
      onPress={() => navigation.replace(next.screen)}
    />
  ) : (
    <Button label="Done" grow onPress={() => navigation.popTo('Trip')} />
  );
}
