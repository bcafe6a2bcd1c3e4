import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { Button } from '#ui/Button.tsx';
import { EmptyState } from '#ui/EmptyState.tsx';
import { Spinner } from '#ui/Spinner.tsx';

import { isGone } from '../data/failures.ts';
import { NothingHere } from './NothingHere.tsx';

interface Props {
  query: { error: Error | null; refetch: () => Promise<unknown> };
}

/** Stands in for a query's data while it loads, or offers Retry when it could not be loaded. */
export function NotLoaded({ query }: Props): ReactNode {
  const { error } = query;
  if (!error) return <Spinner />;
  if (isGone(error)) return <NothingHere />;
  return (
    <EmptyState icon={CloudOff} title="Can’t reach the forum" message={error.message}>
      <Button label="Retry" onPress={() => void query.refetch()} />
    </EmptyState>
  );
}
