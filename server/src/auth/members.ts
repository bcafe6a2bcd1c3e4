import { Refusal, type Account } from '@checkride/core/contract';

import type { Database, Transaction, UserRow } from '../db/Database.ts';

export type Member = Omit<Account, 'hasPassword'>;

function toMember(row: UserRow): Member {
  return {
    id: row.id,
    profile: row.certificate && { displayName: row.name, certificate: row.certificate },
    hasAcceptedTerms: row.termsAcceptedAt !== null,
    isModerator: row.isModerator,
    isBanned: row.bannedAt !== null,
  };
}

const signedOut = (): Refusal => new Refusal('signed-out');

export async function readAccount(db: Database, memberId: string): Promise<Account> {
  const row = await db
    .selectFrom('user')
    .leftJoin('account', 'account.userId', 'user.id')
    .selectAll('user')
    .select((eb) => eb('account.password', 'is not', null).as('hasPassword'))
    .where('user.id', '=', memberId)
    .executeTakeFirstOrThrow(signedOut);
  return { ...toMember(row), hasPassword: Boolean(row.hasPassword) };
}

/**
 * Makes one member's writes take turns on every instance. To rule out deadlocks, each transaction
 * locks in this order: one member, then threads by id, then the event log.
 */
export async function lockMember(
  trx: Transaction,
  memberId: string,
): Promise<Member & { lastPostedAt: number | null }> {
  const row = await trx
    .selectFrom('user')
    .selectAll()
    .where('id', '=', memberId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(signedOut);
  return { ...toMember(row), lastPostedAt: row.lastPostedAt?.getTime() ?? null };
}
