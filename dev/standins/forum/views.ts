import {
  isListed,
  maskPost,
  Refusal,
  type Account,
  type Author,
  type Message,
  type Post,
  type Thread,
} from '@checkride/core/contract';

import type { Member, Memory, StoredMessage } from './Memory.ts';

export function findMessage(memory: Memory, id: string): StoredMessage {
  const message = memory.messages[Number(id) - 1];
  if (!message) throw new Refusal('not-found');
  return message;
}

export function repliesTo(memory: Memory, threadId: string): StoredMessage[] {
  return memory.messages.filter((reply) => reply.threadId === threadId && reply.id !== threadId);
}

export function toAccount(member: Member): Account {
  const { id, profile, password, hasAcceptedTerms, isModerator, isBanned } = member;
  return { id, profile, hasPassword: password !== null, hasAcceptedTerms, isModerator, isBanned };
}

export function toAuthor({ id, profile }: Member): Author {
  if (!profile) throw new Refusal('not-found');
  return { id, ...profile };
}

export function toPost(memory: Memory, message: StoredMessage, reader: Member): Post {
  const thread = toThread(memory, findMessage(memory, message.threadId));
  return maskPost({ thread, message: toMessage(message) }, reader.blocked);
}

function toMessage({ id, threadId, sentAt, status, author, text }: StoredMessage): Message {
  return status === 'visible'
    ? { id, threadId, sentAt, status, author: toAuthor(author), text }
    : { id, threadId, sentAt, status };
}

function toThread(memory: Memory, opener: StoredMessage): Thread {
  const replies = repliesTo(memory, opener.id);
  const replyCount = replies.filter((reply) => reply.status === 'visible').length;
  const last = replies.at(-1) ?? opener;
  const isVisible = opener.status === 'visible';
  return {
    id: opener.id,
    board: opener.board,
    title: isVisible ? opener.title : null,
    author: isVisible ? toAuthor(opener.author) : null,
    createdAt: opener.sentAt,
    lastActivityAt: last.sentAt,
    lastMessageId: last.id,
    replyCount,
    isListed: isListed(opener.status, replyCount),
  };
}
