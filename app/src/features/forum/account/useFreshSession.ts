import type { Input, Result } from '@checkride/core/contract';
import { useState } from 'react';

import { usePorts } from '#ports/usePorts.ts';

import { useSession } from '../session/useSession.ts';

interface FreshSession {
  /** Set once a code has been mailed, which the member must now enter. */
  sent: Input<'sendCode'> | undefined;
  /** Makes a call that needs a recent sign-in, and mails a code if the last was too long ago. */
  attempt: (call: () => Promise<Result<unknown>>) => Promise<Result<unknown>>;
  cancel: () => void;
}

export function useFreshSession(purpose: Input<'sendCode'>['purpose']): FreshSession {
  const { auth } = usePorts();
  const { email } = useSession();
  const [sent, setSent] = useState<Input<'sendCode'>>();
  return {
    sent,
    async attempt(call) {
      const result = await call();
      if (result.ok || result.problem.code !== 'stale-session') return result;
      const mailed = await auth.sendCode({ email, purpose });
      if (mailed.ok) setSent({ email, purpose });
      return mailed;
    },
    cancel: () => setSent(undefined),
  };
}
