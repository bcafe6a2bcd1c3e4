import type { Account, Input, Result } from '@checkride/core/contract';

export interface Session {
  /** As typed on this device. The server never sends an address back. */
  email: string;
  account: Account;
}

export type AuthState =
  | { status: 'loading' }
  /** `expired` is the address of a session that ended without the member asking. */
  | { status: 'signed-out'; expired?: string }
  | { status: 'signed-in'; session: Session };

type Outcome = Promise<Result<unknown>>;

/** The forum account. No call rejects, and each success shows in the state. */
export interface AuthService {
  /** The same object until the state changes. It needs no network. */
  getState: () => AuthState;
  subscribe: (onChange: () => void) => () => void;

  sendCode: (input: Input<'sendCode'>) => Outcome;
  /** Also signs up. */
  signInWithCode: (input: Input<'signInWithCode'>) => Outcome;
  signInWithPassword: (input: Input<'signInWithPassword'>) => Outcome;
  /** Signs in here, and out everywhere else. */
  resetPassword: (input: Input<'resetPassword'>) => Outcome;
  /** Extends the session and reloads the account. */
  refresh: () => Outcome;
  /** Forgets the session at once, even when the server cannot be told. */
  signOut: () => Promise<void>;

  updateProfile: (input: Input<'updateProfile'>) => Outcome;
  acceptTerms: () => Outcome;
  setPassword: (input: Input<'setPassword'>) => Outcome;
  deleteAccount: () => Outcome;
}
