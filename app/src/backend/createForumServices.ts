import type { Ports } from '#ports/Ports.ts';
import type { SecretStore } from '#ports/SecretStore.ts';

export function createForumServices(options: {
  serverUrl: string;
  secrets: SecretStore;
}): Pick<Ports, 'auth' | 'forum'> {
  return { auth: options, forum: options };
}
