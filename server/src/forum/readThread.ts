import {
  LIMITS,
  maskMessage,
  maskPost,
  Refusal,
  type Input,
  type Message,
  type Output,
} from '@checkride/core/contract';
import { sql } from 'kysely';

import type { Database } from '../db/Database.ts';
import { MESSAGE_COLUMNS, readBlocked, readPosts, toMessage } from './postRows.ts';

const { pageSize } = LIMITS;
const END = String(Number.MAX_SAFE_INTEGER);

type Page = Pick<Output<'readThread'>, 'replies' | 'earlier' | 'later'>;

export async function readThread(
  db: Database,
  memberId: string,
  { threadId, before, from }: Input<'readThread'>,
): Promise<Output<'readThread'>> {
  const [[first], page, blocked] = await Promise.all([
    readPosts(db, [threadId]),
    from ? pageFrom(db, threadId, from) : pageBefore(db, threadId, before),
    readBlocked(db, memberId),
  ]);
  if (first?.thread.id !== threadId) throw new Refusal('not-found');
  const { thread, message: opener } = maskPost(first, blocked);
  const replies = page.replies.map((reply) => maskMessage(reply, blocked));
  return { ...page, thread, opener, replies };
}

async function pageBefore(db: Database, threadId: string, before?: string): Promise<Page> {
  const found = await readReplies(db, threadId, ['0', before ?? END], 'desc', pageSize + 1);
  const replies = found.slice(0, pageSize).reverse();
  const first = found.length > pageSize ? replies[0] : undefined;
  return { replies, earlier: first?.id ?? null, later: before ?? null };
}

async function pageFrom(db: Database, threadId: string, from: string): Promise<Page> {
  const [found, [previous]] = await Promise.all([
    readReplies(db, threadId, [from, END], 'asc', pageSize + 1),
    readReplies(db, threadId, ['0', from], 'desc', 1),
  ]);
  return {
    replies: found.slice(0, pageSize),
    earlier: previous ? from : null,
    later: found[pageSize]?.id ?? null,
  };
}

async function readReplies(
  db: Database,
  threadId: string,
  [from, before]: [string, string],
  direction: 'asc' | 'desc',
  limit: number,
): Promise<Message[]> {
  // With `threadId = …` the planner walks the primary key for a long thread, through everything
  // posted since it went quiet. A range of pairs can only be served by message_by_thread.
  const place = sql`("message"."threadId", "message"."id")`;
  const rows = await db
    .selectFrom('message')
    .select(MESSAGE_COLUMNS)
    .where(place, '>=', sql`(${threadId}, ${from})`)
    .where(place, '<', sql`(${threadId}, ${before})`)
    .where('message.id', '<>', threadId)
    .orderBy('message.threadId', direction)
    .orderBy('message.id', direction)
    .limit(limit)
    .execute();
  return rows.map(toMessage);
}
