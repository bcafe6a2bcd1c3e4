import type { SecretStore } from '#ports/SecretStore.ts';

export const secretStore: SecretStore = {};
