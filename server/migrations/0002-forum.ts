import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create sequence "message_id";

    -- A thread has its first message's id. That message holds the title, author and start time.
    create table "thread" (
      "id" bigint primary key,
      "board" text not null,
      "lastMessageId" bigint not null,
      "lastActivityAt" timestamptz not null,
      "replyCount" integer not null default 0,
      "isListed" boolean not null default true
    );
    create index "thread_by_activity" on "thread" ("board", "lastMessageId") where "isListed";

    create table "message" (
      "id" bigint primary key default nextval('message_id'),
      "threadId" bigint not null references "thread",
      "authorId" text references "user" on delete set null,
      "clientId" text not null,
      "title" text,
      "text" text not null,
      "sentAt" timestamptz not null,
      "status" text not null default 'visible'
        check ("status" in ('visible', 'hidden', 'removed', 'deleted')),
      "queuedAt" timestamptz,
      "isRestored" boolean not null default false,
      "words" tsvector not null
        generated always as (to_tsvector('english', coalesce("title", '') || ' ' || "text")) stored,
      unique ("authorId", "clientId")
    );
    create index "message_by_thread" on "message" ("threadId", "id");
    create index "message_queue" on "message" ("queuedAt") where "queuedAt" is not null;
    create index "message_by_words" on "message" using gin ("words");

    create table "report" (
      "messageId" bigint not null references "message",
      "reporterId" text not null references "user" on delete cascade,
      "reason" text not null,
      primary key ("messageId", "reporterId")
    );
    create index "report_by_reporter" on "report" ("reporterId");

    create table "block" (
      "memberId" text not null references "user" on delete cascade,
      "blockedId" text not null references "user" on delete cascade,
      primary key ("memberId", "blockedId")
    );
    create index "block_by_blocked" on "block" ("blockedId");

    -- Names what changed and holds no text, so nothing erased can be replayed from here.
    create table "event" (
      "seq" bigint generated always as identity primary key,
      "messageId" bigint,
      "memberId" text,
      check (num_nonnulls("messageId", "memberId") = 1)
    );
  `.execute(db);
}
