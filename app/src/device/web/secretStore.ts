import type { SecretStore } from '#ports/SecretStore.ts';

// localStorage throws when it is full or turned off. The port rejects instead.
const attempt = <T>(action: () => T): Promise<T> => new Promise((resolve) => resolve(action()));

/** Browsers have no keychain. The content security policy keeps other scripts off the page. */
export const secretStore: SecretStore = {
  get: (key) => attempt(() => localStorage.getItem(key)),
  set: (key, value) => attempt(() => localStorage.setItem(key, value)),
  remove: (key) => attempt(() => localStorage.removeItem(key)),
};
