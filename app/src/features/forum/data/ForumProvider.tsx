import type { Post } from '@checkride/core/contract';
import { MINUTE } from '@checkride/core/time';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import type { ForumEvent } from '#ports/ForumService.ts';
import { usePorts } from '#ports/usePorts.ts';

import { useAuthState } from '../session/useAuthState.ts';
import { LiveContext } from './useLive.ts';

/** Past this many live changes, reloading is cheaper than laying them all over each list. */
const MOST_POSTS = 500;

// The socket keeps what was loaded up to date, and a failure shows Retry at once.
const queries = {
  staleTime: MINUTE,
  retry: false,
  networkMode: 'always',
  refetchOnWindowFocus: false,
} as const;

export function ForumProvider({ children }: { children: ReactNode }): ReactNode {
  const { auth, forum, network } = usePorts();
  const state = useAuthState();
  const memberId = state.status === 'signed-in' ? state.session.account.id : undefined;
  const [client] = useState(() => new QueryClient({ defaultOptions: { queries } }));
  const [posts, setPosts] = useState<readonly Post[]>([]);
  const [isInterrupted, setInterrupted] = useState(false);
  const [nextPostAt, setNextPostAt] = useState(0);

  async function reload(): Promise<void> {
    const outdated = new Set(posts);
    await client.cancelQueries();
    await client.invalidateQueries();
    setPosts((all) => all.filter((post) => !outdated.has(post)));
  }

  function show(post: Post): void {
    const { id, status } = post.message;
    // If the socket was quicker, what it brought is at least as new.
    setPosts((all) =>
      all.findLast(({ message }) => message.id === id)?.message.status === status
        ? all
        : [...all, post],
    );
  }

  const retryFailed = useEffectEvent(() =>
    client.refetchQueries({ type: 'active', predicate: (query) => query.state.status === 'error' }),
  );

  const receive = useEffectEvent((event: ForumEvent) => {
    setInterrupted(event.type === 'disconnected');
    if (event.type === 'post') {
      setPosts((all) => [...all, event.post]);
      if (posts.length > MOST_POSTS && !client.isFetching()) void reload();
    } else if (event.type === 'connected' && event.resumed) {
      void retryFailed();
    } else if (event.type !== 'disconnected') {
      void auth.refresh();
      void reload();
    }
  });

  useEffect(() => {
    if (!memberId) return;
    const stopListening = forum.subscribe((event) => receive(event));
    const stopWatching = network.subscribe(() => network.isOnline() && void retryFailed());
    const foreground = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void auth.refresh();
    });
    return () => {
      stopListening();
      stopWatching();
      foreground.remove();
      // Nothing that one member read may be shown to the next.
      client.clear();
      setPosts([]);
      setInterrupted(false);
      setNextPostAt(0);
    };
  }, [auth, client, forum, memberId, network]);

  return (
    <QueryClientProvider client={client}>
      <LiveContext value={{ posts, show, reload, isInterrupted, nextPostAt, setNextPostAt }}>
        {children}
      </LiveContext>
    </QueryClientProvider>
  );
}
