import { Refusal } from '@checkride/core/contract';

import type { Auth } from './createAuth.ts';

export interface Caller {
  memberId: string;
  sessionId: string;
  signedInAt: number;
  /** For further calls to better-auth as this member. */
  headers: Headers;
}

/** Asks the database every time, so that signing out takes effect at once. Cookies are not read. */
export async function authenticate(auth: Auth, authorization = ''): Promise<Caller> {
  const headers = new Headers({ authorization });
  const found = await auth.api.getSession({ headers });
  if (!found) throw new Refusal('signed-out');
  const { userId, id, createdAt } = found.session;
  return { memberId: userId, sessionId: id, signedInAt: createdAt.getTime(), headers };
}
