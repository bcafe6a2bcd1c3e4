import { createContext } from 'react';

import type { Session } from '#ports/AuthService.ts';
import { useRequiredContext } from '#ports/useRequiredContext.ts';

export const SessionContext = createContext<Session | null>(null);

/** Who is signed in. For anything inside `MembersOnly`. */
export function useSession(): Session {
  return useRequiredContext(SessionContext);
}
