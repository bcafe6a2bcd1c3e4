import type { Board, Input, Output } from '@checkride/core/contract';
import { MINUTE } from '@checkride/core/time';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { usePorts } from '#ports/usePorts.ts';

import { unwrap } from './unwrap.ts';

export type Pages<Page> = UseInfiniteQueryResult<InfiniteData<Page>>;
type PlainRead = 'readContact' | 'listBlocked' | 'listBanned' | 'listReported';
type Cursor = Pick<Input<'readThread'>, 'before' | 'from'>;

const NEWEST: Cursor = {};

const toEarlier = ({ earlier }: { earlier: string | null }): Cursor | null =>
  earlier === null ? null : { before: earlier };

export function useForumRead<Name extends PlainRead>(name: Name): UseQueryResult<Output<Name>> {
  const { forum } = usePorts();
  return useQuery({
    queryKey: [name],
    queryFn: () => unwrap<Output<PlainRead>>(forum[name]({})) as Promise<Output<Name>>,
    // No live event covers these.
    staleTime: 0,
    refetchInterval: name === 'listReported' && MINUTE,
  });
}

export function useBoardPages(board: Board): Pages<Output<'listThreads'>> {
  const { forum } = usePorts();
  return useInfiniteQuery({
    queryKey: ['board', board],
    queryFn: ({ pageParam }) => unwrap(forum.listThreads({ board, ...pageParam })),
    initialPageParam: NEWEST,
    getNextPageParam: toEarlier,
  });
}

/** Starts at the reply `from`, or else at the last page. */
export function useThreadPages(threadId: string, from?: string): Pages<Output<'readThread'>> {
  const { forum } = usePorts();
  return useInfiniteQuery({
    queryKey: ['thread', threadId, from],
    queryFn: ({ pageParam }) => unwrap(forum.readThread({ threadId, ...pageParam })),
    initialPageParam: from ? { from } : NEWEST,
    getPreviousPageParam: toEarlier,
    getNextPageParam: ({ later }) => (later === null ? null : { from: later }),
  });
}

export function useSearchPages(query: string): Pages<Output<'search'>> {
  const { forum } = usePorts();
  return useInfiniteQuery({
    queryKey: ['search', query],
    queryFn: ({ pageParam }) => unwrap(forum.search({ query, ...pageParam })),
    initialPageParam: NEWEST,
    getNextPageParam: toEarlier,
    staleTime: 0,
  });
}
