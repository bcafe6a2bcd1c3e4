import type { ReactNode } from 'react';

import type { Loadable } from '#ports/Loadable.ts';

import { ErrorState } from './ErrorState.tsx';
import { Spinner } from './Spinner.tsx';

interface Props<T> {
  value: Loadable<T>;
  children: (data: T) => ReactNode;
}

/** Shows the loading and error states of some data, and hands the data on once it is there. */
export function Loaded<T>({ value, children }: Props<T>): ReactNode {
  switch (value.status) {
    case 'loading':
      return <Spinner />;
    case 'error':
      return <ErrorState error={value.error} onRetry={value.retry} />;
    case 'ready':
      return children(value.data);
  }
}
