import {
  REPORT_KINDS,
  weatherAnswerSchema,
  weatherParamsSchema,
  weatherQuerySchema,
  type ReportKind,
} from '@checkride/core/contract';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import type { Clock } from '../Clock.ts';
import type { Database } from '../db/Database.ts';
import { repeat } from '../repeat.ts';
import { chooseReports } from './chooseReports.ts';
import { createWeatherStore } from './createWeatherStore.ts';
import { pollIfDue } from './pollIfDue.ts';
import type { WeatherSource } from './WeatherSource.ts';

const CHECK_EVERY_MS = 10_000;

interface WeatherOptions {
  db: Database;
  source: WeatherSource;
  clock: Clock;
}

/** Serves weather without sign-in, and polls the source for as long as the server runs. */
export const weatherPlugin: FastifyPluginCallbackZod<WeatherOptions> = (server, options, done) => {
  const { db, source, clock } = options;
  const store = createWeatherStore(db, source.sample);

  server.get(
    '/api/weather/:code',
    {
      schema: {
        summary: "An airport's latest METAR and TAF, or the nearest station's",
        tags: ['weather'],
        params: weatherParamsSchema,
        querystring: weatherQuerySchema,
        response: { 200: weatherAnswerSchema },
      },
    },
    async ({ params: { code }, query: { lat, lon } }, reply) => {
      const airport = {
        code,
        position: lat === undefined || lon === undefined ? null : { lat, lon },
      };
      // In this order, so that a first poll that ends in between cannot read as "none issued".
      const unavailable = await store.kindsNeverLoaded();
      const reports = chooseReports(await store.candidates(airport), airport, clock.now());
      return reply.header('cache-control', 'no-store').send({ reports, unavailable });
    },
  );

  const closing = new AbortController();
  const running = new Map<ReportKind, Promise<void>>();
  const checks = REPORT_KINDS.map((kind) =>
    repeat(server, `poll the ${kind} feed`, CHECK_EVERY_MS, async () => {
      if (running.has(kind)) return;
      const poll = pollIfDue(kind, { store, source, clock, signal: closing.signal });
      running.set(kind, poll);
      await poll.finally(() => running.delete(kind));
    }),
  );
  server.addHook('onListen', (listening) => {
    for (const check of checks) check();
    listening();
  });
  server.addHook('onClose', async () => {
    closing.abort();
    await Promise.allSettled(running.values());
  });
  done();
};
