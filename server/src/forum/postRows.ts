import {
  maskPost,
  Refusal,
  type Author,
  type Board,
  type Message,
  type MessageStatus,
  type Post,
  type Thread,
} from '@checkride/core/contract';
import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../db/Database.ts';

/** The public face of the member that a column names, or null once the account is deleted. */
export function authorOf(column: string): RawBuilder<Author | null> {
  return sql`(
    select json_build_object('id', "id", 'displayName', "name", 'certificate', "certificate")
    from "user" where "id" = ${sql.ref(column)}
  )`;
}

/** For a query on `thread` joined to its first message as `opener`. */
export const THREAD_COLUMNS = [
  'thread.id as threadId',
  'thread.board',
  'thread.lastMessageId',
  'thread.lastActivityAt',
  'thread.replyCount',
  'thread.isListed',
  'opener.title',
  'opener.status as openerStatus',
  'opener.sentAt as createdAt',
  authorOf('opener.authorId').as('starter'),
] as const;

export const MESSAGE_COLUMNS = [
  'message.id',
  'message.threadId',
  'message.sentAt',
  'message.status',
  'message.text',
  authorOf('message.authorId').as('author'),
] as const;

interface ThreadRow {
  threadId: string;
  board: Board;
  lastMessageId: string;
  lastActivityAt: Date;
  replyCount: number;
  isListed: boolean;
  title: string | null;
  openerStatus: MessageStatus;
  createdAt: Date;
  starter: Author | null;
}

interface MessageRow {
  id: string;
  threadId: string;
  sentAt: Date;
  status: MessageStatus;
  text: string;
  author: Author | null;
}

export function toThread(row: ThreadRow): Thread {
  const isVisible = row.openerStatus === 'visible';
  return {
    id: row.threadId,
    board: row.board,
    title: isVisible ? row.title : null,
    author: isVisible ? row.starter : null,
    createdAt: row.createdAt.getTime(),
    lastActivityAt: row.lastActivityAt.getTime(),
    lastMessageId: row.lastMessageId,
    replyCount: row.replyCount,
    isListed: row.isListed,
  };
}

export function toMessage({ id, threadId, sentAt, status, text, author }: MessageRow): Message {
  const place = { id, threadId, sentAt: sentAt.getTime() };
  if (status !== 'visible') return { ...place, status };
  return author ? { ...place, status, author, text } : { ...place, status: 'deleted' };
}

/** Newest first, and before anyone's blocks are applied. */
export async function readPosts(db: Database, messageIds: string[]): Promise<Post[]> {
  if (messageIds.length === 0) return [];
  const rows = await db
    .selectFrom('message')
    .innerJoin('thread', 'thread.id', 'message.threadId')
    .innerJoin('message as opener', 'opener.id', 'thread.id')
    .select([...THREAD_COLUMNS, ...MESSAGE_COLUMNS])
    .where('message.id', 'in', messageIds)
    .orderBy('message.id', 'desc')
    .execute();
  return rows.map((row) => ({ thread: toThread(row), message: toMessage(row) }));
}

export async function readBlocked(db: Database, memberId: string): Promise<Set<string>> {
  const rows = await db
    .selectFrom('block')
    .select('blockedId')
    .where('memberId', '=', memberId)
    .execute();
  return new Set(rows.map((row) => row.blockedId));
}

export async function readPostAs(db: Database, memberId: string, messageId: string): Promise<Post> {
  const [[post], blocked] = await Promise.all([
    readPosts(db, [messageId]),
    readBlocked(db, memberId),
  ]);
  if (!post) throw new Refusal('not-found');
  return maskPost(post, blocked);
}
