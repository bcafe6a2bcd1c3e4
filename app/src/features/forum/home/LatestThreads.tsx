import { BOARDS } from '@checkride/core/contract';
import { mergeBoard } from '@checkride/core/forum';
import type { ReactNode } from 'react';

import { Section } from '#ui/Section.tsx';
import { Text } from '#ui/Text.tsx';

import { ThreadCard } from '../board/ThreadCard.tsx';
import { useBoardPages } from '../data/queries.ts';
import { useLive } from '../data/useLive.ts';
import { NotLoaded } from '../parts/NotLoaded.tsx';

const SHOWN = 5;

/** The latest activity on any board. Loading it also makes each board open at once. */
export function LatestThreads(): ReactNode {
  const { posts, reload } = useLive();
  const boards = {
    questions: useBoardPages('questions'),
    networking: useBoardPages('networking'),
    jobs: useBoardPages('jobs'),
  };
  const missing = Object.values(boards).find((pages) => !pages.data);
  if (missing) return <NotLoaded query={{ error: missing.error, refetch: reload }} />;

  const threads = BOARDS.flatMap((board) =>
    mergeBoard(board, boards[board].data?.pages ?? [], posts),
  )
    .sort((a, b) => b.lastActivityAt - a.lastActivityAt)
    .slice(0, SHOWN);
  return (
    <Section title="Latest">
      {threads.map((thread) => (
        <ThreadCard key={thread.id} thread={thread} />
      ))}
      {threads.length === 0 && (
        <Text tone="muted">Nobody has posted yet. Open a board to start the first thread.</Text>
      )}
    </Section>
  );
}
