import { isListed, Refusal, type MessageStatus } from '@checkride/core/contract';

import type { Transaction } from '../db/Database.ts';

interface LockedMessage {
  id: string;
  threadId: string;
  authorId: string | null;
  status: MessageStatus;
  isRestored: boolean;
}

// The row stays as a marker in its thread, and so that a late retry cannot post it again.
const ERASED = { title: null, text: '', queuedAt: null };

export function isErased(status: MessageStatus): boolean {
  return status === 'removed' || status === 'deleted';
}

/** Reads a message under its thread's lock, which guards every message in the thread. */
export async function lockMessage(trx: Transaction, messageId: string): Promise<LockedMessage> {
  const message = trx.selectFrom('message').where('id', '=', messageId);
  await trx
    .selectFrom('thread')
    .select('id')
    .where('id', '=', message.select('threadId'))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Refusal('not-found'));
  return message
    .select(['id', 'threadId', 'authorId', 'status', 'isRestored'])
    .executeTakeFirstOrThrow();
}

/** Changes a locked message, and with it the thread's count and listing. Erasing is final. */
export async function setStatus(
  trx: Transaction,
  message: LockedMessage,
  status: MessageStatus,
): Promise<void> {
  if (isErased(message.status)) return;
  await trx
    .updateTable('message')
    .set(isErased(status) ? { status, ...ERASED } : { status })
    .where('id', '=', message.id)
    .execute();
  const change = countReplies([{ ...message, status }]) - countReplies([message]);
  await updateThread(trx, message.threadId, change);
}

/** Erases all that a locked member wrote, and returns the ids. */
export async function erasePostsOf(trx: Transaction, authorId: string): Promise<string[]> {
  const written = trx.selectFrom('message').where('authorId', '=', authorId);
  await trx
    .selectFrom('thread')
    .select('id')
    .where('id', 'in', written.select('threadId'))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const messages = await written.select(['id', 'threadId', 'status']).execute();
  await trx
    .updateTable('message')
    .set({ status: 'deleted', ...ERASED })
    .where('authorId', '=', authorId)
    .where('status', '<>', 'removed')
    .execute();
  for (const [threadId, erased] of Map.groupBy(messages, (message) => message.threadId)) {
    await updateThread(trx, threadId, -countReplies(erased));
  }
  return messages.map((message) => message.id);
}

function countReplies(messages: Pick<LockedMessage, 'id' | 'threadId' | 'status'>[]): number {
  return messages.filter(({ id, threadId, status }) => id !== threadId && status === 'visible')
    .length;
}

async function updateThread(trx: Transaction, threadId: string, change: number): Promise<void> {
  const thread = await trx
    .selectFrom('thread')
    .innerJoin('message as opener', 'opener.id', 'thread.id')
    .select(['thread.replyCount', 'opener.status'])
    .where('thread.id', '=', threadId)
    .executeTakeFirstOrThrow();
  const replyCount = thread.replyCount + change;
  await trx
    .updateTable('thread')
    .set({ replyCount, isListed: isListed(thread.status, replyCount) })
    .where('id', '=', threadId)
    .execute();
}
