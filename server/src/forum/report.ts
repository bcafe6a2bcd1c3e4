import { LIMITS, Refusal, type Input } from '@checkride/core/contract';

import { lockMember } from '../auth/members.ts';
import { spendAllowance } from '../db/spendAllowance.ts';
import type { Services } from '../Services.ts';
import { recordEvents } from './live/eventLog.ts';
import { isErased, lockMessage, setStatus } from './messageStatus.ts';

const DAILY = {
  max: LIMITS.reportsPerDay,
  periodMs: 86_400_000,
  message: `You can report ${LIMITS.reportsPerDay} messages a day.`,
};

export async function report(
  { db, clock }: Services,
  reporterId: string,
  { messageId, reason }: Input<'report'>,
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    if ((await lockMember(trx, reporterId)).isBanned) throw new Refusal('banned');
    const message = await lockMessage(trx, messageId);
    if (message.authorId === reporterId) throw new Refusal('forbidden');
    if (message.isRestored || isErased(message.status)) return;

    const earlier = await trx
      .selectFrom('report')
      .select('reporterId')
      .where('messageId', '=', messageId)
      .execute();
    if (earlier.some((other) => other.reporterId === reporterId)) return;

    const now = clock.now();
    await spendAllowance(trx, { ...DAILY, key: `reports:${reporterId}` }, now);
    await trx.insertInto('report').values({ messageId, reporterId, reason }).execute();
    await trx
      .updateTable('message')
      .set({ queuedAt: new Date(now) })
      .where('id', '=', messageId)
      .where('queuedAt', 'is', null)
      .execute();
    if (message.status === 'visible' && earlier.length + 1 >= LIMITS.reportsToHide) {
      await setStatus(trx, message, 'hidden');
      await recordEvents(trx, { messageIds: [messageId] });
    }
  });
}
