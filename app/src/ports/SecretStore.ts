export type SecretStore = object;
