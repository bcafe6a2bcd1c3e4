import type { Board, Message, Output, Post, Thread } from '../contract/index.ts';

// `posts` are the live changes, oldest first. Laying them over what was loaded, and never writing
// them into it, means that a slow load cannot wipe out a change that overtook it.

/** A board's threads, latest activity first. */
export function mergeBoard(
  board: Board,
  pages: readonly Output<'listThreads'>[],
  posts: readonly Post[],
): Thread[] {
  const oldestLoaded = Number(pages.at(-1)?.earlier ?? 0);
  const threads = [...pages.flatMap((page) => page.threads), ...posts.map((post) => post.thread)];
  return [...latestById(threads).values()]
    .filter((thread) => thread.board === board && thread.isListed)
    .filter((thread) => activity(thread) >= oldestLoaded)
    .sort((a, b) => activity(b) - activity(a));
}

export type Conversation = Pick<Output<'readThread'>, 'thread' | 'opener' | 'replies'>;

/** A thread's loaded stretch of replies, oldest first. `pages` are in that order too. */
export function mergeThread(
  pages: readonly Output<'readThread'>[],
  posts: readonly Post[],
): Conversation | undefined {
  const [first] = pages;
  if (!first) return undefined;
  const { id } = first.thread;
  const changes = posts.filter((post) => post.thread.id === id);
  const messages = new Map<string, Message>();
  for (const message of pages.flatMap((page) => page.replies)) messages.set(message.id, message);
  for (const { message } of changes) messages.set(message.id, message);

  const from = Number(first.earlier ?? 0);
  const until = Number(pages.at(-1)?.later ?? Infinity);
  return {
    thread: latestById([...pages, ...changes].map(({ thread }) => thread)).get(id) ?? first.thread,
    opener: messages.get(id) ?? first.opener,
    replies: [...messages.values()]
      .filter((reply) => reply.id !== id && Number(reply.id) >= from && Number(reply.id) < until)
      .sort((a, b) => Number(a.id) - Number(b.id)),
  };
}

/** Search results without those that have been withheld since. */
export function mergeResults(found: readonly Post[], posts: readonly Post[]): Post[] {
  const changed = new Map(posts.map((post) => [post.message.id, post]));
  return found
    .map((post) => changed.get(post.message.id) ?? post)
    .filter((post) => post.message.status === 'visible');
}

const activity = (thread: Thread): number => Number(thread.lastMessageId);

function latestById(threads: readonly Thread[]): Map<string, Thread> {
  const latest = new Map<string, Thread>();
  for (const thread of threads) {
    const known = latest.get(thread.id);
    if (!known || activity(thread) >= activity(known)) latest.set(thread.id, thread);
  }
  return latest;
}
