import type { CallName, Input, Output, Result } from '@checkride/core/contract';

import type { ForumEvent } from '#ports/ForumService.ts';

export type LiveListener = (event: ForumEvent | { type: 'signed-out' }) => void;

/** Carries the contract's calls and events. It keeps no session: each use is handed a token. */
export interface ForumBackend {
  call<Name extends CallName>(
    name: Name,
    input: Input<Name>,
    token?: string,
  ): Promise<Result<Output<Name>>>;
  /** Returns a function that stops listening. */
  listen(token: string, listener: LiveListener): () => void;
}
