import {
  assertMayPost,
  Refusal,
  type Board,
  type Input,
  type Post,
} from '@checkride/core/contract';
import { sql } from 'kysely';

import { lockMember } from '../auth/members.ts';
import type { Transaction } from '../db/Database.ts';
import type { Services } from '../Services.ts';
import { assertClean } from './assertClean.ts';
import { recordEvents } from './live/eventLog.ts';
import { readPostAs } from './postRows.ts';

interface Place {
  id: string;
  threadId: string;
}

const NEXT_ID = sql<string>`nextval('message_id')`;

/** Starts a thread or replies to one. A retry gets the first post back, however soon it comes. */
export async function post(
  { db, clock }: Services,
  authorId: string,
  draft: Input<'createThread'> | Input<'reply'>,
): Promise<Post> {
  const { clientId, text } = draft;
  const title = 'title' in draft ? draft.title : null;

  const messageId = await db.transaction().execute(async (trx) => {
    const member = await lockMember(trx, authorId);
    const earlier = await trx
      .selectFrom('message')
      .select('id')
      .where('authorId', '=', authorId)
      .where('clientId', '=', clientId)
      .executeTakeFirst();
    if (earlier) return earlier.id;

    const sentAt = new Date(clock.now());
    assertMayPost(member, member.lastPostedAt, sentAt.getTime());
    assertClean({ title: title ?? '', text });
    await trx
      .updateTable('user')
      .set({ lastPostedAt: sentAt })
      .where('id', '=', authorId)
      .execute();

    const place =
      'board' in draft
        ? await openThread(trx, draft.board, sentAt)
        : await extendThread(trx, draft.threadId, sentAt);
    await trx
      .insertInto('message')
      .values({ ...place, authorId, clientId, title, text, sentAt })
      .execute();
    await recordEvents(trx, { messageIds: [place.id] });
    return place.id;
  });
  return readPostAs(db, authorId, messageId);
}

async function openThread(trx: Transaction, board: Board, lastActivityAt: Date): Promise<Place> {
  const { id } = await trx.selectNoFrom(NEXT_ID.as('id')).executeTakeFirstOrThrow();
  await trx.insertInto('thread').values({ id, board, lastMessageId: id, lastActivityAt }).execute();
  return { id, threadId: id };
}

async function extendThread(
  trx: Transaction,
  threadId: string,
  lastActivityAt: Date,
): Promise<Place> {
  // The id is drawn under the thread's lock, so replies commit in order and paging skips none.
  const { isListed } = await trx
    .selectFrom('thread')
    .select('isListed')
    .where('id', '=', threadId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Refusal('not-found'));
  if (!isListed) throw new Refusal('closed');
  return trx
    .updateTable('thread')
    .set((eb) => ({ lastMessageId: NEXT_ID, lastActivityAt, replyCount: eb('replyCount', '+', 1) }))
    .where('id', '=', threadId)
    .returning(['lastMessageId as id', 'id as threadId'])
    .executeTakeFirstOrThrow();
}
