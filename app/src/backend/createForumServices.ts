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
export function forumServicesOver(
  getBackend: () => Promise<ForumBackend>,
  secrets: SecretStore,
): ForumServices {
  const connection = connectMember(getBackend, secrets);
  return { auth: createAuthService(connection), forum: createForumService(connection) };
}

export function createForumServices(options: {
  serverUrl: string;
  secrets: SecretStore;
}): ForumServices {
  // The client brings the contract and zod with it, which must not slow the app's launch.
  const getBackend = async (): Promise<ForumBackend> =>
    (await import('./createServerBackend.ts')).createServerBackend(options.serverUrl);
  return forumServicesOver(getBackend, options.secrets);
}
