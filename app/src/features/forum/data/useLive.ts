import type { Post } from '@checkride/core/contract';
import { createContext } from 'react';

import { useRequiredContext } from '#ports/useRequiredContext.ts';

interface Live {
  /** Changes since the last reload, oldest first, for screens to lay over what they loaded. */
  posts: readonly Post[];
  /** Shows the member's own change without waiting for the socket. */
  show: (post: Post) => void;
  reload: () => Promise<void>;
  isInterrupted: boolean;
  /** When the member may next post, by this device's clock. */
  nextPostAt: number;
  setNextPostAt: (time: number) => void;
}

export const LiveContext = createContext<Live | null>(null);

export function useLive(): Live {
  return useRequiredContext(LiveContext);
}
