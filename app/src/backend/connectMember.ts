import type { CallName, Input, Output, Result } from '@checkride/core/contract';

import type { SecretStore } from '#ports/SecretStore.ts';

import type { ForumBackend } from './ForumBackend.ts';
import { SessionKeeper } from './SessionKeeper.ts';

/** A backend with the session that the auth and forum services share. */
export interface MemberConnection {
  keeper: SessionKeeper;
  backend: ForumBackend;
  /** Calls as the signed-in member, and ends the session if the server no longer knows it. */
  call: <Name extends CallName>(name: Name, input: Input<Name>) => Promise<Result<Output<Name>>>;
}

export function connectMember(backend: ForumBackend, secrets: SecretStore): MemberConnection {
  const keeper = new SessionKeeper(secrets);
  return {
    keeper,
    backend,
    async call(name, input) {
      const token = await keeper.token();
      const result = await backend.call(name, input, token);
      if (!result.ok && result.problem.code === 'signed-out') void keeper.expire(token);
      return result;
    },
  };
}
