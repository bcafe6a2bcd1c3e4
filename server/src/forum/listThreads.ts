import { LIMITS, type Input, type Output } from '@checkride/core/contract';

import type { Database } from '../db/Database.ts';
import { notBlockedBy } from './blocks.ts';
import { THREAD_COLUMNS, toThread } from './postRows.ts';

export async function listThreads(
  db: Database,
  memberId: string,
  { board, before }: Input<'listThreads'>,
): Promise<Output<'listThreads'>> {
  let query = db
    .selectFrom('thread')
    .innerJoin('message as opener', 'opener.id', 'thread.id')
    .select(THREAD_COLUMNS)
    .where('thread.board', '=', board)
    .where((eb) => eb.ref('thread.isListed'))
    .where(notBlockedBy(memberId, 'opener.authorId'))
    .orderBy('thread.lastMessageId', 'desc')
    .limit(LIMITS.pageSize + 1);
  if (before) query = query.where('thread.lastMessageId', '<', before);

  const rows = await query.execute();
  const threads = rows.slice(0, LIMITS.pageSize).map(toThread);
  const last = rows.length > threads.length ? threads.at(-1) : undefined;
  return { threads, earlier: last?.lastMessageId ?? null };
}
