import { LIMITS } from './limits.ts';
import type { Account, Message, MessageStatus, Post, Thread } from './models.ts';
import { Refusal } from './problems.ts';

export type Standing = Pick<Account, 'profile' | 'hasAcceptedTerms' | 'isBanned'>;

export function assertMayPost(member: Standing, lastPostedAt: number | null, now: number): void {
  if (member.isBanned) throw new Refusal('banned');
  if (!member.profile) throw new Refusal('profile-needed');
  if (!member.hasAcceptedTerms) throw new Refusal('terms-needed');
  const retryAfterMs = (lastPostedAt ?? -Infinity) + LIMITS.postIntervalMs - now;
  if (retryAfterMs > 0) throw new Refusal('too-soon', { retryAfterMs });
}

/** Someone who finds an unlocked phone must not be able to take over or delete the account. */
export function assertFresh(signedInAt: number, now: number): void {
  if (now - signedInAt >= LIMITS.freshSessionMs) throw new Refusal('stale-session');
}

/** Others' replies outlive a first message that its author deleted, but not a moderated one. */
export function isListed(opener: MessageStatus, replyCount: number): boolean {
  return opener === 'visible' || (opener === 'deleted' && replyCount > 0);
}

function maskThread(thread: Thread, blocked: ReadonlySet<string>): Thread {
  return thread.author && blocked.has(thread.author.id)
    ? { ...thread, title: null, author: null, isListed: false }
    : thread;
}

export function maskMessage(message: Message, blocked: ReadonlySet<string>): Message {
  if (message.status !== 'visible' || !blocked.has(message.author.id)) return message;
  const { id, threadId, sentAt } = message;
  return { id, threadId, sentAt, status: 'blocked' };
}

/** The post without what blocked members wrote, or the same object if they wrote none of it. */
export function maskPost(post: Post, blocked: ReadonlySet<string>): Post {
  const thread = maskThread(post.thread, blocked);
  const message = maskMessage(post.message, blocked);
  return thread === post.thread && message === post.message ? post : { thread, message };
}
