import {
  assertMayPost,
  LIMITS,
  Refusal,
  type Handlers,
  type Input,
  type Post,
} from '@checkride/core/contract';

import { assertPolite } from './assertPolite.ts';
import type { MemberSession, Memory, StoredMessage } from './Memory.ts';
import { findMessage, repliesTo, toPost } from './views.ts';

export type ThreadCall = 'listThreads' | 'readThread' | 'search' | 'createThread' | 'reply';

const isBefore = (id: string, before: string | undefined): boolean =>
  Number(id) < Number(before ?? Infinity);

/** The page before a cursor, newest first, and the cursor of the page after that. */
function pageOf<T>(all: T[], key: (item: T) => string, before?: string): [T[], string | null] {
  const items = all
    .filter((item) => isBefore(key(item), before))
    .sort((a, b) => Number(key(b)) - Number(key(a)));
  const last = items.length > LIMITS.pageSize ? items[LIMITS.pageSize - 1] : undefined;
  return [items.slice(0, LIMITS.pageSize), last ? key(last) : null];
}

export function memoryThreads(memory: Memory): Handlers<ThreadCall, MemberSession> {
  function findOpener(threadId: string): StoredMessage {
    const opener = findMessage(memory, threadId);
    if (opener.threadId !== threadId) throw new Refusal('not-found');
    return opener;
  }

  function post(draft: Input<'createThread'> | Input<'reply'>, { member }: MemberSession): Post {
    const { clientId, text } = draft;
    const earlier = memory.messages.find(
      (sent) => sent.author === member && sent.clientId === clientId,
    );
    if (earlier) return toPost(memory, earlier, member);

    const id = String(memory.messages.length + 1);
    const title = 'title' in draft ? draft.title : null;
    assertMayPost(member, member.lastPostedAt, memory.now());
    assertPolite({ title: title ?? '', text });
    const { board, threadId } =
      'board' in draft ? { ...draft, threadId: id } : findOpener(draft.threadId);
    const stranger = { ...member, blocked: new Set<string>() };
    if (threadId !== id && !toPost(memory, findOpener(threadId), stranger).thread.isListed) {
      throw new Refusal('closed');
    }

    const message: StoredMessage = {
      id,
      threadId,
      board,
      clientId,
      title,
      text,
      author: member,
      sentAt: memory.now(),
      status: 'visible',
      reports: new Map(),
      isRestored: false,
    };
    member.lastPostedAt = message.sentAt;
    memory.messages.push(message);
    memory.announce(message);
    return toPost(memory, message, member);
  }

  return {
    createThread: post,
    reply: post,
    listThreads({ board, before }, { member }) {
      const listed = memory.messages
        .filter((message) => message.id === message.threadId && message.board === board)
        .map((opener) => toPost(memory, opener, member).thread)
        .filter((thread) => thread.isListed);
      const [threads, earlier] = pageOf(listed, (thread) => thread.lastMessageId, before);
      return { threads, earlier };
    },
    readThread({ threadId, before, from }, { member }) {
      const { thread, message: opener } = toPost(memory, findOpener(threadId), member);
      const all = repliesTo(memory, threadId);
      const edge = all.filter((reply) => isBefore(reply.id, from ?? before)).length;
      const start = from ? edge : Math.max(0, edge - LIMITS.pageSize);
      const end = from ? edge + LIMITS.pageSize : edge;
      return {
        thread,
        opener,
        replies: all.slice(start, end).map((reply) => toPost(memory, reply, member).message),
        earlier: start > 0 ? (from ?? all[start]?.id ?? null) : null,
        later: all[end]?.id ?? null,
      };
    },
    // Matches parts of words, where PostgreSQL matches their stems.
    search({ query, before }, { member }) {
      const words = query.toLowerCase().split(' ');
      const found = memory.messages
        .filter(({ title, text }) =>
          words.every((word) => `${title ?? ''} ${text}`.toLowerCase().includes(word)),
        )
        .map((message) => toPost(memory, message, member))
        .filter(({ thread, message }) => thread.isListed && message.status === 'visible');
      const [posts, earlier] = pageOf(found, ({ message }) => message.id, before);
      return { posts, earlier };
    },
  };
}
