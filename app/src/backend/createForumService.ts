import type { ForumEvent, ForumService } from '#ports/ForumService.ts';

import type { MemberConnection } from './connectMember.ts';

export function createForumService(connection: MemberConnection): ForumService {
  const { call } = connection;
  return {
    readContact: (input) => call('readContact', input),
    listThreads: (input) => call('listThreads', input),
    createThread: (input) => call('createThread', input),
    readThread: (input) => call('readThread', input),
    reply: (input) => call('reply', input),
    search: (input) => call('search', input),
    deleteMessage: (input) => call('deleteMessage', input),
    report: (input) => call('report', input),
    listBlocked: (input) => call('listBlocked', input),
    block: (input) => call('block', input),
    unblock: (input) => call('unblock', input),
    listReported: (input) => call('listReported', input),
    moderate: (input) => call('moderate', input),
    listBanned: (input) => call('listBanned', input),
    unban: (input) => call('unban', input),
    subscribe: (listener) => followSession(connection, listener),
  };
}

/** Listens as whoever is signed in, starting over whenever the session changes. */
function followSession(
  { keeper, backend }: MemberConnection,
  listener: (event: ForumEvent) => void,
): () => void {
  let active: { token: string; stop: () => void } | undefined;

  function listenWith(token: string | undefined): void {
    if (token === active?.token) return;
    active?.stop();
    active = undefined;
    if (!token) return;
    const stop = backend.listen(token, (event) =>
      event.type === 'signed-out' ? void keeper.expire(token) : listener(event),
    );
    active = { token, stop };
  }

  const unsubscribe = keeper.subscribe(() => listenWith(keeper.current?.token));
  listenWith(keeper.current?.token);
  return () => {
    unsubscribe();
    listenWith(undefined);
  };
}
