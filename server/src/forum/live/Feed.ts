import { sql } from 'kysely';

import type { Database } from '../../db/Database.ts';
import { CATCH_UP_LIMIT, readEventsAfter, type ForumEvent } from './eventLog.ts';
import type { Subscriber } from './Subscriber.ts';

const KEPT_CATCH_UPS = 8;

const BLOCKED = sql<string[]>`array(
  select "blockedId" from "block" where "memberId" = "session"."userId"
)`;

/** Follows the event log, and hands each event once and in order to this instance's sockets. */
export class Feed {
  readonly #db: Database;
  readonly #subscribers = new Set<Subscriber>();
  readonly #catchUps = new Map<number, ForumEvent[]>();
  #seq: number;
  #running: Promise<unknown> = Promise.resolve();
  #queued: Promise<void> | undefined;

  constructor(db: Database, seq: number) {
    this.#db = db;
    this.#seq = seq;
  }

  /** Delivers all that is committed by now. Calls made during a read share the next one. */
  advance(): Promise<void> {
    if (!this.#queued) {
      this.#queued = this.#running.then(() => {
        this.#queued = undefined;
        return this.#readToEnd();
      });
      // The callers hear of a failure. The next read must start all the same.
      this.#running = this.#queued.catch(() => undefined);
    }
    return this.#queued;
  }

  /** Sends what the subscriber missed since `after`, then keeps it up to date. */
  async add(subscriber: Subscriber, after: number | undefined): Promise<void> {
    // It may come from an instance that is ahead of this one.
    if (after !== undefined && after > this.#seq) await this.advance();
    const resumed =
      after !== undefined && after <= this.#seq && this.#seq - after <= CATCH_UP_LIMIT;
    subscriber.seq = resumed ? after : this.#seq;

    while (subscriber.isOpen && subscriber.seq < this.#seq) {
      const missed = await this.#readMissed(subscriber.seq);
      if (missed.length === 0) break;
      for (const event of missed) {
        await this.#recheckFor(event, [subscriber]);
        subscriber.deliver(event);
      }
    }
    // Nothing is awaited between the last check above and joining, so no event falls between.
    if (!subscriber.isOpen) return;
    this.#subscribers.add(subscriber);
    subscriber.onClose(() => this.#subscribers.delete(subscriber));
    subscriber.send({ type: 'ready', seq: subscriber.seq, resumed });
  }

  heartbeat(): void {
    for (const subscriber of this.#subscribers) subscriber.heartbeat();
  }

  /** Closes the sockets whose sessions have ended, and reloads the block lists of the rest. */
  async recheck(subscribers = [...this.#subscribers]): Promise<void> {
    if (subscribers.length === 0) return;
    const ids = subscribers.map((subscriber) => subscriber.sessionId);
    const sessions = await this.#db
      .selectFrom('session')
      .select(['id', BLOCKED.as('blocked')])
      .where('id', '=', sql<string>`any(${ids})`)
      .where('expiresAt', '>', sql<Date>`now()`)
      .execute();
    const blockedBySession = new Map(sessions.map(({ id, blocked }) => [id, blocked]));
    for (const subscriber of subscribers) {
      const blocked = blockedBySession.get(subscriber.sessionId);
      if (blocked) subscriber.blocked = new Set(blocked);
      else subscriber.signOut();
    }
  }

  /**
   * A dead instance's sockets have all missed the same events, so one read serves many. It is kept
   * only until the next event, which may erase something in it.
   */
  async #readMissed(after: number): Promise<ForumEvent[]> {
    const asOf = this.#seq;
    const missed = this.#catchUps.get(after) ?? (await readEventsAfter(this.#db, after));
    if (asOf === this.#seq && this.#catchUps.size < KEPT_CATCH_UPS)
      this.#catchUps.set(after, missed);
    return missed;
  }

  async #readToEnd(): Promise<void> {
    let events: ForumEvent[];
    do {
      events = await readEventsAfter(this.#db, this.#seq);
      for (const event of events) {
        await this.#recheckFor(event, this.#subscribers);
        for (const subscriber of this.#subscribers) subscriber.deliver(event);
        this.#seq = event.seq;
        this.#catchUps.clear();
      }
    } while (events.length > 0);
  }

  /** Rechecks before the next event goes out, so nothing posted after a sign-out reaches it. */
  async #recheckFor(event: ForumEvent, subscribers: Iterable<Subscriber>): Promise<void> {
    if (!('memberId' in event)) return;
    await this.recheck([...subscribers].filter(({ memberId }) => memberId === event.memberId));
  }
}
