import {
  LIMITS,
  Refusal,
  type ForumCall,
  type Handlers,
  type ReportReason,
} from '@checkride/core/contract';

import type { Member, MemberSession, Memory, StoredMessage } from './Memory.ts';
import type { ThreadCall } from './memoryThreads.ts';
import { findMessage, toAuthor, toPost } from './views.ts';

const DAY_MS = 86_400_000;

const isErased = ({ status }: StoredMessage): boolean =>
  status === 'removed' || status === 'deleted';

export function erase(memory: Memory, message: StoredMessage, status: 'removed' | 'deleted'): void {
  if (!isErased(message))
    memory.announce(Object.assign(message, { status, title: null, text: '' }));
}

export function memoryModeration(
  memory: Memory,
): Handlers<Exclude<ForumCall, ThreadCall>, MemberSession> {
  const membersWho = (test: (member: Member) => boolean): Member[] =>
    [...memory.members].filter(test);

  function addReport(message: StoredMessage, member: Member, reason: ReportReason): void {
    member.reportTimes = member.reportTimes.filter((time) => memory.now() - time < DAY_MS);
    if (member.reportTimes.length >= LIMITS.reportsPerDay) throw new Refusal('too-many');
    member.reportTimes.push(memory.now());
    if (message.reports.set(member, reason).size < LIMITS.reportsToHide) return;
    message.status = 'hidden';
    memory.announce(message);
  }

  return {
    readContact: () => ({ contact: 'moderators@checkride.test' }),
    deleteMessage({ messageId }, { member }) {
      const message = findMessage(memory, messageId);
      if (message.author !== member) throw new Refusal('forbidden');
      erase(memory, message, 'deleted');
      return toPost(memory, message, member);
    },
    report({ messageId, reason }, { member }) {
      if (member.isBanned) throw new Refusal('banned');
      const message = findMessage(memory, messageId);
      if (message.author === member) throw new Refusal('forbidden');
      const counts = !message.isRestored && !isErased(message) && !message.reports.has(member);
      if (counts) addReport(message, member, reason);
      return toPost(memory, message, member);
    },
    listBlocked: (_input, { member }) => ({
      members: membersWho(({ id }) => member.blocked.has(id)).map(toAuthor),
    }),
    block({ memberId }, { member }) {
      if (memberId === member.id) throw new Refusal('forbidden');
      if (membersWho(({ id }) => id === memberId).length === 0) throw new Refusal('not-found');
      member.blocked.add(memberId);
      memory.announce(member);
      return {};
    },
    unblock({ memberId }, { member }) {
      member.blocked.delete(memberId);
      memory.announce(member);
      return {};
    },
    listReported() {
      const queue = memory.messages
        .filter((message) => !message.isRestored && !isErased(message))
        .filter(({ reports, status }) => reports.size > 0 || status === 'hidden')
        .map(({ id, threadId, sentAt, title, text, status, author, reports }) => ({
          id,
          threadId,
          sentAt,
          title,
          text,
          isHidden: status === 'hidden',
          author: toAuthor(author),
          reasons: [...reports.values()].sort(),
        }))
        .sort((a, b) => Number(b.isHidden) - Number(a.isHidden));
      return { messages: queue.slice(0, LIMITS.pageSize), total: queue.length };
    },
    moderate({ messageId, verdict }, { member }) {
      const message = findMessage(memory, messageId);
      if (verdict === 'ban') {
        if (message.author.isModerator) throw new Refusal('forbidden');
        message.author.isBanned = true;
        memory.announce(message.author);
      }
      if (verdict !== 'restore') erase(memory, message, 'removed');
      if (!isErased(message)) {
        message.status = 'visible';
        message.isRestored = true;
        memory.announce(message);
      }
      return toPost(memory, message, member);
    },
    listBanned: () => ({ members: membersWho(({ isBanned }) => isBanned).map(toAuthor) }),
    unban({ memberId }) {
      for (const member of membersWho(({ id }) => id === memberId)) {
        member.isBanned = false;
        memory.announce(member);
      }
      return {};
    },
  };
}
