import { Refusal, type ForumCall, type Handlers } from '@checkride/core/contract';

import type { Caller } from '../auth/authenticate.ts';
import type { Services } from '../Services.ts';
import { blockHandlers } from './blocks.ts';
import { listThreads } from './listThreads.ts';
import { recordEvents } from './live/eventLog.ts';
import { isErased, lockMessage, setStatus } from './messageStatus.ts';
import { moderationHandlers } from './moderationHandlers.ts';
import { post } from './post.ts';
import { readPostAs } from './postRows.ts';
import { readThread } from './readThread.ts';
import { report } from './report.ts';
import { search } from './search.ts';

export function forumHandlers(services: Services, contact: string): Handlers<ForumCall, Caller> {
  const { db } = services;
  return {
    ...blockHandlers(db),
    ...moderationHandlers(services),
    readContact: () => ({ contact }),
    listThreads: (input, { memberId }) => listThreads(db, memberId, input),
    readThread: (input, { memberId }) => readThread(db, memberId, input),
    search: (input, { memberId }) => search(db, memberId, input),
    createThread: (input, { memberId }) => post(services, memberId, input),
    reply: (input, { memberId }) => post(services, memberId, input),

    async report(input, { memberId }) {
      await report(services, memberId, input);
      return readPostAs(db, memberId, input.messageId);
    },

    async deleteMessage({ messageId }, { memberId }) {
      await db.transaction().execute(async (trx) => {
        const message = await lockMessage(trx, messageId);
        if (message.authorId !== memberId) throw new Refusal('forbidden');
        if (isErased(message.status)) return;
        await setStatus(trx, message, 'deleted');
        await recordEvents(trx, { messageIds: [messageId] });
      });
      return readPostAs(db, memberId, messageId);
    },
  };
}
