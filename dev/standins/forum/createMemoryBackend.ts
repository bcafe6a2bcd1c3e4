import type { ForumBackend, LiveListener } from '@checkride/app/backend/ForumBackend.ts';
import {
  api,
  parseInput,
  Refusal,
  type CallName,
  type Input,
  type Output,
} from '@checkride/core/contract';

import type { MemberSession, Memory } from './Memory.ts';
import { memoryAccounts, type SendCode } from './memoryAccounts.ts';
import { memoryModeration } from './memoryModeration.ts';
import { memoryThreads } from './memoryThreads.ts';
import { toPost } from './views.ts';

type Handler = (input: unknown, session: MemberSession | undefined) => unknown;

/**
 * Accounts and the forum in memory, with simpler search and no limit on signing in. Whoever
 * signs up as `moderator@` any domain is a moderator.
 */
export function createMemoryBackend(clock: { now(): number }, sendCode: SendCode): ForumBackend {
  const listeners = new Map<LiveListener, string>();
  const findSession = (token?: string): MemberSession | undefined =>
    [...memory.sessions].find((session) => session.token === token);

  const memory: Memory = {
    now: () => clock.now(),
    members: new Set(),
    sessions: new Set(),
    messages: [],
    announce(changed) {
      for (const [listener, token] of listeners) {
        const member = findSession(token)?.member;
        if (!member) listener({ type: 'signed-out' });
        else if (changed === member) listener({ type: 'account' });
        else if ('threadId' in changed)
          listener({ type: 'post', post: toPost(memory, changed, member) });
      }
    },
  };
  const handlers = {
    ...memoryAccounts(memory, sendCode),
    ...memoryThreads(memory),
    ...memoryModeration(memory),
  };

  return {
    async call<Name extends CallName>(name: Name, input: Input<Name>, token?: string) {
      try {
        const parsed = parseInput(name, input);
        const session = findSession(token);
        const { access } = api[name];
        if (access !== 'anyone' && !session) throw new Refusal('signed-out');
        if (access === 'moderator' && !session?.member.isModerator) throw new Refusal('forbidden');
        const value = await (handlers[name] as Handler)(parsed, session);
        return { ok: true, value: value as Output<Name> };
      } catch (error) {
        if (error instanceof Refusal) return { ok: false, problem: error.problem };
        throw error;
      }
    },
    listen(token, listener) {
      listeners.set(listener, token);
      listener(findSession(token) ? { type: 'connected', resumed: false } : { type: 'signed-out' });
      return () => listeners.delete(listener);
    },
  };
}
