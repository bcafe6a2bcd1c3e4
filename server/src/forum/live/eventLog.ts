import type { Post } from '@checkride/core/contract';
import { sql } from 'kysely';

import type { Database, Transaction } from '../../db/Database.ts';
import { readPosts } from '../postRows.ts';

/** NOTIFY only wakes instances: it holds too little for a message, and can be missed. */
export const EVENT_CHANNEL = 'forum_event';

/** A subscriber further behind than this reloads instead of catching up. */
export const CATCH_UP_LIMIT = 2000;

const BATCH = 200;

export type ForumEvent = { seq: number; post: Post } | { seq: number; memberId: string };

interface Changes {
  /** A member whose sessions, standing or blocks changed. */
  memberId?: string;
  messageIds?: string[];
}

/** Logs changes for every instance to deliver. Call it last: its lock is held until the commit. */
export async function recordEvents(
  trx: Transaction,
  { memberId, messageIds = [] }: Changes,
): Promise<void> {
  // Readers ask for what follows the last number they saw, so numbers must commit in order.
  // The timeout frees the lock if this instance freezes while it holds it.
  await sql`
    select pg_advisory_xact_lock(hashtext(${EVENT_CHANNEL})),
      set_config('idle_in_transaction_session_timeout', '10s', true),
      pg_notify(${EVENT_CHANNEL}, '')
  `.execute(trx);
  await sql`
    insert into "event" ("memberId", "messageId")
    select unnest(${memberId ? [memberId] : []}::text[]), null
    union all select null, unnest(${messageIds}::bigint[])
  `.execute(trx);
}

export function announceMember(db: Database, memberId: string): Promise<void> {
  return db.transaction().execute((trx) => recordEvents(trx, { memberId }));
}

/** The next batch, with each message as it is now. */
export async function readEventsAfter(db: Database, after: number): Promise<ForumEvent[]> {
  const rows = await db
    .selectFrom('event')
    .selectAll()
    .where('seq', '>', String(after))
    .orderBy('seq')
    .limit(BATCH)
    .execute();
  const ids = rows.flatMap((row) => row.messageId ?? []);
  const posts = new Map((await readPosts(db, ids)).map((post) => [post.message.id, post]));
  return rows.flatMap(({ seq, messageId, memberId }): ForumEvent[] => {
    if (memberId) return [{ seq: Number(seq), memberId }];
    const post = posts.get(messageId ?? '');
    return post ? [{ seq: Number(seq), post }] : [];
  });
}

export async function readLastSeq(db: Database): Promise<number> {
  const last = await db
    .selectFrom('event')
    .select((eb) => eb.fn.max('seq').as('seq'))
    .executeTakeFirst();
  return Number(last?.seq ?? 0);
}

export async function pruneEvents(db: Database): Promise<void> {
  const oldest = (await readLastSeq(db)) - 50 * CATCH_UP_LIMIT;
  await db.deleteFrom('event').where('seq', '<', String(oldest)).execute();
}
