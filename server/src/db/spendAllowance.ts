import { Refusal } from '@checkride/core/contract';
import { sql } from 'kysely';

import type { Database } from './Database.ts';

export interface Allowance {
  key: string;
  max: number;
  periodMs: number;
  /** What the member is told once it is spent. */
  message: string;
}

/** Takes one use or refuses. One statement, so the limit holds across requests and instances. */
export async function spendAllowance(
  db: Database,
  { key, max, periodMs, message }: Allowance,
  now: number,
): Promise<void> {
  const isOver = sql`"allowance"."resetsAt" <= ${new Date(now)}`;
  const { used, resetsAt } = await db
    .insertInto('allowance')
    .values({ key, used: 1, resetsAt: new Date(now + periodMs) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        used: sql`case when ${isOver} then 1 else least("allowance"."used", ${max}) + 1 end`,
        resetsAt: sql`case when ${isOver} then excluded."resetsAt" else "allowance"."resetsAt" end`,
      }),
    )
    .returning(['used', 'resetsAt'])
    .executeTakeFirstOrThrow();
  if (used > max) {
    throw new Refusal('too-many', { message, retryAfterMs: resetsAt.getTime() - now });
  }
}

export async function refundAllowance(db: Database, { key }: Allowance): Promise<void> {
  await db
    .updateTable('allowance')
    .set((eb) => ({ used: eb('used', '-', 1) }))
    .where('key', '=', key)
    .execute();
}
