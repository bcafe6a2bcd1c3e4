import { Refusal, type Author, type Handlers } from '@checkride/core/contract';
import { sql, type RawBuilder } from 'kysely';

import type { Caller } from '../auth/authenticate.ts';
import type { Database } from '../db/Database.ts';
import { announceMember } from './live/eventLog.ts';

export function notBlockedBy(memberId: string, authorColumn: string): RawBuilder<boolean> {
  return sql`not exists (
    select from "block" where "memberId" = ${memberId} and "blockedId" = ${sql.ref(authorColumn)}
  )`;
}

export function blockHandlers(db: Database): Handlers<'listBlocked' | 'block' | 'unblock', Caller> {
  return {
    async listBlocked(_input, caller) {
      const members = await db
        .selectFrom('block')
        .innerJoin('user', 'user.id', 'block.blockedId')
        .select(['user.id', 'user.name as displayName', 'user.certificate'])
        .where('block.memberId', '=', caller.memberId)
        .orderBy('user.name')
        .$castTo<Author>()
        .execute();
      return { members };
    },

    async block({ memberId }, caller) {
      if (memberId === caller.memberId) throw new Refusal('forbidden');
      await db
        .selectFrom('user')
        .select('id')
        .where('id', '=', memberId)
        .where('certificate', 'is not', null)
        .executeTakeFirstOrThrow(() => new Refusal('not-found'));
      await db
        .insertInto('block')
        .values({ memberId: caller.memberId, blockedId: memberId })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      await announceMember(db, caller.memberId);
      return {};
    },

    async unblock({ memberId }, caller) {
      await db
        .deleteFrom('block')
        .where('memberId', '=', caller.memberId)
        .where('blockedId', '=', memberId)
        .execute();
      await announceMember(db, caller.memberId);
      return {};
    },
  };
}
