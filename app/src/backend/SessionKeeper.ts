import type { AuthState, Session } from '#ports/AuthService.ts';
import type { SecretStore } from '#ports/SecretStore.ts';

const KEY = 'forum-session';

interface StoredSession extends Session {
  token: string;
}

/** Holds the session in memory and in the secret store, which it first reads when first asked. */
export class SessionKeeper {
  state: AuthState = { status: 'loading' };
  current: StoredSession | undefined;
  readonly #secrets: SecretStore;
  readonly #listeners = new Set<() => void>();
  #restored: Promise<void> | undefined;
  #changing: Promise<unknown> = Promise.resolve();

  constructor(secrets: SecretStore) {
    this.#secrets = secrets;
  }

  subscribe(listener: () => void): () => void {
    this.#listeners.add(listener);
    void this.token();
    return () => this.#listeners.delete(listener);
  }

  async token(): Promise<string | undefined> {
    await (this.#restored ??= this.#restore());
    return this.current?.token;
  }

  async start(session: StoredSession): Promise<void> {
    this.#show(session);
    // Where storage is refused, the session still lasts until the app closes.
    await this.#secrets.set(KEY, JSON.stringify(session)).catch(console.warn);
  }

  async end(expired?: string): Promise<void> {
    this.#show(undefined, expired);
    await this.#secrets.remove(KEY).catch(console.warn);
  }

  /** Marks a call that replaces or ends the session, which the server may do before it answers. */
  whileChanging<T>(call: Promise<T>): Promise<T> {
    this.#changing = call;
    return call;
  }

  /** The server has refused a token. That says nothing about a session begun since. */
  async expire(token: string | undefined): Promise<void> {
    await this.#changing;
    if (this.current && this.current.token === token) await this.end(this.current.email);
  }

  async #restore(): Promise<void> {
    try {
      const stored = await this.#secrets.get(KEY);
      this.#show(stored ? (JSON.parse(stored) as StoredSession) : undefined);
    } catch {
      // Android cannot decrypt what an earlier install stored. Signing in again replaces it.
      this.#show(undefined);
    }
  }

  #show(session: StoredSession | undefined, expired?: string): void {
    this.current = session;
    this.state = session
      ? { status: 'signed-in', session: { email: session.email, account: session.account } }
      : { status: 'signed-out', expired };
    for (const listener of this.#listeners) listener();
  }
}
