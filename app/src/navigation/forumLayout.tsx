import type { ReactElement, ReactNode } from 'react';

import { ErrorBoundary } from '#ui/ErrorBoundary.tsx';

import { lazyScreen } from './lazyScreen.ts';

const ForumProvider = lazyScreen(
  async () => (await import('#features/forum/index.ts')).ForumProvider,
);

/** Gives the Forum tab's screens one cache and one live connection, from when it is first opened. */
export function forumLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <ErrorBoundary>
      <ForumProvider>{children}</ForumProvider>
    </ErrorBoundary>
  );
}
