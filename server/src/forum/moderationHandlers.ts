import {
  LIMITS,
  Refusal,
  type Author,
  type Handlers,
  type ReportReason,
} from '@checkride/core/contract';
import { sql } from 'kysely';

import type { Caller } from '../auth/authenticate.ts';
import type { Transaction } from '../db/Database.ts';
import type { Services } from '../Services.ts';
import { announceMember, recordEvents } from './live/eventLog.ts';
import { lockMessage, setStatus } from './messageStatus.ts';
import { authorOf, readPostAs } from './postRows.ts';

type ModerationCall = 'listReported' | 'moderate' | 'listBanned' | 'unban';

const REASONS = sql<ReportReason[]>`array(
  select "reason" from "report" where "messageId" = "message"."id" order by "reason"
)`;

export function moderationHandlers({ db, clock }: Services): Handlers<ModerationCall, Caller> {
  return {
    async listReported() {
      const rows = await db
        .selectFrom('message')
        .select(['id', 'threadId', 'sentAt', 'status', 'title', 'text', REASONS.as('reasons')])
        .select(authorOf('message.authorId').$notNull().as('author'))
        .select((eb) => eb.fn.countAll().over().as('total'))
        .where('queuedAt', 'is not', null)
        .orderBy((eb) => eb('status', '=', 'hidden'), 'desc')
        .orderBy('queuedAt')
        .limit(LIMITS.pageSize)
        .execute();
      const messages = rows.map((row) => ({
        ...row,
        sentAt: row.sentAt.getTime(),
        isHidden: row.status === 'hidden',
      }));
      return { messages, total: Number(rows[0]?.total ?? 0) };
    },

    async moderate({ messageId, verdict }, caller) {
      await db.transaction().execute(async (trx) => {
        const memberId =
          verdict === 'ban' ? await banAuthor(trx, messageId, new Date(clock.now())) : undefined;
        const isRestored = verdict === 'restore';
        await setStatus(trx, await lockMessage(trx, messageId), isRestored ? 'visible' : 'removed');
        await trx
          .updateTable('message')
          .set({ isRestored, queuedAt: null })
          .where('id', '=', messageId)
          .execute();
        await recordEvents(trx, { memberId, messageIds: [messageId] });
      });
      return readPostAs(db, caller.memberId, messageId);
    },

    async listBanned() {
      const members = await db
        .selectFrom('user')
        .select(['id', 'name as displayName', 'certificate'])
        .where('bannedAt', 'is not', null)
        .orderBy('bannedAt', 'desc')
        .$castTo<Author>()
        .execute();
      return { members };
    },

    async unban({ memberId }) {
      await db.updateTable('user').set({ bannedAt: null }).where('id', '=', memberId).execute();
      await announceMember(db, memberId);
      return {};
    },
  };
}

async function banAuthor(trx: Transaction, messageId: string, bannedAt: Date): Promise<string> {
  const author = await trx
    .updateTable('user')
    .set({ bannedAt })
    .where('id', '=', trx.selectFrom('message').select('authorId').where('id', '=', messageId))
    .returning(['id', 'isModerator'])
    .executeTakeFirstOrThrow(() => new Refusal('not-found'));
  if (author.isModerator) {
    throw new Refusal('forbidden', { message: 'A moderator cannot be banned.' });
  }
  return author.id;
}
