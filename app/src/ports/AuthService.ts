export type AuthService = object;
