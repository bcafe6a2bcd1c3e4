import type { AuthService } from '#ports/AuthService.ts';
import type { ForumService } from '#ports/ForumService.ts';
import type { SecretStore } from '#ports/SecretStore.ts';

import { connectMember } from './connectMember.ts';
import { createAuthService } from './createAuthService.ts';
import { createForumService } from './createForumService.ts';
import type { ForumBackend } from './ForumBackend.ts';

export interface ForumServices {
  auth: AuthService;
  forum: ForumService;
}

/** The two services over any backend, sharing one session. */
export function forumServicesOver(backend: ForumBackend, secrets: SecretStore): ForumServices {
  const connection = connectMember(backend, secrets);
  return { auth: createAuthService(connection), forum: createForumService(connection) };
}

export function createForumServices(options: {
  serverUrl: string;
  secrets: SecretStore;
}): ForumServices {
  return forumServicesOver(lazyServerBackend(options.serverUrl), options.secrets);
}

/** The client brings the contract and zod with it, which must not slow the app's launch. */
function lazyServerBackend(serverUrl: string): ForumBackend {
  const load = async (): Promise<ForumBackend> =>
    (await import('./createServerBackend.ts')).createServerBackend(serverUrl);
  return {
    call: (name, input, token) =>
      load().then(
        (backend) => backend.call(name, input, token),
        // On the web the code itself comes from the server.
        () => ({ ok: false, problem: { code: 'unreachable', message: 'Check your connection.' } }),
      ),
    listen(token, listener) {
      const listening = load().then(
        (backend) => backend.listen(token, listener),
        () => listener({ type: 'disconnected' }),
      );
      return () => void listening.then((stop) => stop?.());
    },
  };
}
