import { sql, type Kysely } from 'kysely';

// `sample` is part of both keys, so that a database used with both kinds of source never mixes them.
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table weather_reports (
      icao text not null,
      kind text not null,
      sample boolean not null,
      raw text not null,
      corrected boolean not null,
      issued_at timestamptz not null,
      fetched_at timestamptz not null,
      lat double precision,
      lon double precision,
      primary key (icao, kind, sample)
    ) with (fillfactor = 50); -- Every poll rewrites most rows, so leave them room on their page.
    create index weather_reports_position on weather_reports (lat, lon);

    create table weather_polls (
      kind text not null,
      sample boolean not null,
      next_at timestamptz not null,
      primary key (kind, sample)
    );
  `.execute(db);
}
