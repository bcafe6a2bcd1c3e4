import { LIMITS, maskPost, type Input, type Output } from '@checkride/core/contract';
import { sql } from 'kysely';

import type { Database } from '../db/Database.ts';
import { notBlockedBy } from './blocks.ts';
import { readBlocked, readPosts } from './postRows.ts';

/** How many of the newest messages are read before the word index is asked. */
const RECENT = 10_000;

export async function search(
  db: Database,
  memberId: string,
  input: Input<'search'>,
): Promise<Output<'search'>> {
  const found = await findIds(db, memberId, input, LIMITS.pageSize + 1);
  const ids = found.slice(0, LIMITS.pageSize);
  const [posts, blocked] = await Promise.all([readPosts(db, ids), readBlocked(db, memberId)]);
  return {
    posts: posts.map((post) => maskPost(post, blocked)),
    earlier: (found.length > ids.length ? ids.at(-1) : undefined) ?? null,
  };
}

/**
 * The word index gives every match in no order, which is slow for common words. Reading backwards
 * is slow for rare ones, and the planner often picks wrongly. So read a bounded stretch first:
 * words that do not fill a page there are rare enough for the index.
 */
async function findIds(
  db: Database,
  memberId: string,
  { query, before }: Input<'search'>,
  limit: number,
): Promise<string[]> {
  const columns = sql`"id", "threadId", "authorId", "status"`;
  const matches = sql`"words" @@ plainto_tsquery('english', ${query})`;
  const isEarlier = before ? sql`"id" < ${before}` : sql`true`;
  const recent = sql`
    select ${columns} from (
      select ${columns}, "words" from "message" where ${isEarlier} order by "id" desc limit ${RECENT}
    ) as "newest" where ${matches}`;
  // `offset 0` keeps the outer order and limit from steering the plan inside.
  const indexed = sql`
    select * from (
      select ${columns} from "message" where ${matches} and ${isEarlier} offset 0
    ) as "all" order by "id" desc offset 0`;

  let ids: string[] = [];
  for (const candidates of [recent, indexed]) {
    const { rows } = await sql<{ id: string }>`
      select "id" from (${candidates}) as "found"
      where "status" = 'visible'
        and ${notBlockedBy(memberId, 'found.authorId')}
        and (select "isListed" from "thread" where "thread"."id" = "found"."threadId")
      order by "id" desc limit ${limit}
    `.execute(db);
    ids = rows.map((row) => row.id);
    if (ids.length === limit) break;
  }
  return ids;
}
