import {
  forumServicesOver,
  type ForumServices,
} from '@checkride/app/backend/createForumServices.ts';

import { createMemorySecretStore } from '../createMemorySecretStore.ts';
import { createMemoryBackend } from './createMemoryBackend.ts';
import type { SendCode } from './memoryAccounts.ts';

/** With no server there is no mail, so the code appears on the screen and in the console. */
const showCode: SendCode = (email, code) => {
  const notice = `Stand-in mail to ${email}: your code is ${code}`;
  console.info(notice);
  alert(notice);
};

/** An `AuthService` and a `ForumService` that need no server, and forget everything on reload. */
export function createMemoryForumServices(
  backend = createMemoryBackend(Date, showCode),
  secrets = createMemorySecretStore(),
): ForumServices {
  return forumServicesOver(backend, secrets);
}
