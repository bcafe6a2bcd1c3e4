import type { ForumCall, Input, Output, Post, Result } from '@checkride/core/contract';

export type ForumEvent =
  /** Unless `resumed`, changes may have been missed and whatever is shown must be reloaded. */
  | { type: 'connected'; resumed: boolean }
  | { type: 'disconnected' }
  /** A message is new, hidden, restored or erased. */
  | { type: 'post'; post: Post }
  /** The member's own account or block list has changed. */
  | { type: 'account' };

/** One method for each forum call in the contract. None rejects. */
type ForumCalls = { [Name in ForumCall]: (input: Input<Name>) => Promise<Result<Output<Name>>> };

/** The forum, as whoever is signed in to the `AuthService`. */
export interface ForumService extends ForumCalls {
  /** Reconnects and catches up by itself, until the returned function is called. */
  subscribe: (listener: (event: ForumEvent) => void) => () => void;
}
