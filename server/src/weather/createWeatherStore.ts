import { REPORT_KINDS, type ReportKind, type StationReport } from '@checkride/core/contract';
import { HOUR } from '@checkride/core/time';
import { sql } from 'kysely';

import type { Database } from '../db/Database.ts';
import { NEARBY_NM, type AirportQuery, type Position, type StoredReport } from './chooseReports.ts';

type WeatherTables = {
  weather_reports: {
    icao: string;
    kind: ReportKind;
    sample: boolean;
    raw: string;
    corrected: boolean;
    issued_at: Date;
    fetched_at: Date;
    lat: number | null;
    lon: number | null;
  };
  weather_polls: { kind: ReportKind; sample: boolean; next_at: Date };
};

/** A report misdated into the future would otherwise shut out its station's real ones. */
const MAX_AHEAD_MS = HOUR;
/** Long enough to cover a station that closes for the weekend. */
const KEEP_UNSEEN_MS = 72 * HOUR;

export interface WeatherStore {
  /** Takes a poll that is due and books the next. True for exactly one of all who ask. */
  claimPoll(kind: ReportKind, now: number, nextAt: number): Promise<boolean>;
  reschedulePoll(kind: ReportKind, nextAt: number): Promise<void>;
  /** Merges a feed in: the newest report of each station wins, and a correction wins a tie. */
  merge(kind: ReportKind, reports: readonly StationReport[], now: number): Promise<void>;
  /** The reports under an airport's code, and at least all that are nearby. */
  candidates(airport: AirportQuery): Promise<StoredReport[]>;
  kindsNeverLoaded(): Promise<ReportKind[]>;
}

/** The weather tables, as far as they hold sample reports or real ones. */
export function createWeatherStore(database: Database, sample: boolean): WeatherStore {
  const db = database.$extendTables<WeatherTables>();
  const stored = db.selectFrom('weather_reports').where('sample', '=', sample);
  const loaded = new Set<ReportKind>();

  return {
    async claimPoll(kind, now, nextAt) {
      const next = { next_at: new Date(nextAt) };
      const claimed = await db
        .insertInto('weather_polls')
        .values({ kind, sample, ...next })
        .onConflict((conflict) =>
          conflict
            .columns(['kind', 'sample'])
            .doUpdateSet(next)
            .where('weather_polls.next_at', '<=', new Date(now)),
        )
        .returning('kind')
        .executeTakeFirst();
      return claimed !== undefined;
    },

    async reschedulePoll(kind, nextAt) {
      await db
        .updateTable('weather_polls')
        .set({ next_at: new Date(nextAt) })
        .where((row) => row.and({ kind, sample }))
        .execute();
    },

    async merge(kind, reports, now) {
      await sql`
        insert into weather_reports as old
          (icao, kind, sample, raw, corrected, issued_at, fetched_at, lat, lon)
        select distinct on (icao)
          icao, kind, ${sample}::boolean, raw, raw ~ '(^| )(COR|AMD|CC[A-Z]) ' as corrected, "issuedAt",
          ${new Date(now)}::timestamptz, (position ->> 'lat')::float8, (position ->> 'lon')::float8
        from json_to_recordset(${JSON.stringify(reports)})
          as feed (icao text, kind text, raw text, "issuedAt" timestamptz, position json)
        where "issuedAt" <= ${new Date(now + MAX_AHEAD_MS)}
        order by icao, "issuedAt" desc, corrected desc
        on conflict (icao, kind, sample) do update
        set (raw, corrected, issued_at, fetched_at, lat, lon) = (
          excluded.raw, excluded.corrected, excluded.issued_at, excluded.fetched_at,
          excluded.lat, excluded.lon
        )
        where (excluded.issued_at, excluded.corrected) >= (old.issued_at, old.corrected)
      `.execute(db);
      await db
        .deleteFrom('weather_reports')
        .where((row) => row.and({ kind, sample }))
        .where('fetched_at', '<', new Date(now - KEEP_UNSEEN_MS))
        .execute();
    },

    async candidates({ code, position }) {
      const rows = await stored
        .selectAll()
        .where((row) => row.or([row('icao', '=', code), ...(position ? [isNear(position)] : [])]))
        .execute();
      return rows.map(({ icao, kind, raw, issued_at, fetched_at, lat, lon }) => ({
        icao,
        kind,
        raw,
        issuedAt: issued_at.toISOString(),
        fetchedAt: fetched_at.toISOString(),
        position: lat === null || lon === null ? null : { lat, lon },
        sample,
      }));
    },

    async kindsNeverLoaded() {
      if (loaded.size < REPORT_KINDS.length) {
        for (const { kind } of await stored.select('kind').distinct().execute()) loaded.add(kind);
      }
      return REPORT_KINDS.filter((kind) => !loaded.has(kind));
    },
  };
}

/** A box around a position that holds every nearby station, across the date line too. */
function isNear({ lat, lon }: Position) {
  const tall = NEARBY_NM / 60;
  const wide = tall / Math.cos((Math.min(90, Math.abs(lat) + tall) * Math.PI) / 180);
  return sql<boolean>`(
    lat between ${lat - tall} and ${lat + tall} and 180 - abs(abs(lon - ${lon}) - 180) <= ${wide}
  )`;
}
