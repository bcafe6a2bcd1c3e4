import { Refusal } from '@checkride/core/contract';
import helmet from '@fastify/helmet';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { sql } from 'kysely';

import { accountHandlers } from './auth/accountHandlers.ts';
import { createAuth } from './auth/createAuth.ts';
import { limitSignInsByIp } from './auth/limitSignInsByIp.ts';
import { signInHandlers } from './auth/signInHandlers.ts';
import type { Clock } from './Clock.ts';
import type { Database } from './db/Database.ts';
import { deleteExpired } from './deleteExpired.ts';
import { forumHandlers } from './forum/forumHandlers.ts';
import { serveLiveUpdates } from './forum/live/serveLiveUpdates.ts';
import { addRoutes } from './http/addRoutes.ts';
import { drainOnClose } from './http/drainOnClose.ts';
import { guardOrigins } from './http/guardOrigins.ts';
import { logOptions, type LogSettings } from './http/logOptions.ts';
import { PERMISSIONS_POLICY, securityHeaders } from './http/securityHeaders.ts';
import { sendProblem } from './http/sendProblem.ts';
import { serveOpenApi } from './http/serveOpenApi.ts';
import { isScreenLink, serveWebApp } from './http/serveWebApp.ts';
import type { Mailer } from './mail/Mailer.ts';
import { repeat } from './repeat.ts';
import { weatherPlugin } from './weather/weatherPlugin.ts';
import type { WeatherSource } from './weather/WeatherSource.ts';

const CLEAN_UP_MS = 600_000;

export interface ServerOptions {
  /** Already migrated. */
  db: Database;
  /** The same database, for the one connection that listens outside the pool. */
  databaseUrl: string;
  mailer: Mailer;
  weatherSource: WeatherSource;
  clock: Clock;
  /** Where people open the web app. */
  publicUrl: string;
  authSecret: string;
  contactEmail: string;
  /** Codes and sign-ins that one network may ask for in an hour. */
  signInsPerIp: number;
  /** Addresses of the proxies whose X-Forwarded-For is believed. */
  trustProxy?: string;
  /** The folder of the exported web app. Without it only the API is served. */
  webRoot?: string;
  log: LogSettings;
}

export async function createServer(options: ServerOptions): Promise<FastifyInstance> {
  const { db, mailer, clock, publicUrl, webRoot } = options;
  const server = Fastify({
    logger: logOptions(options.log),
    trustProxy: options.trustProxy,
    requestTimeout: 30_000,
    frameworkErrors: sendProblem,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(sendProblem);
  drainOnClose(server);

  await server.register(helmet, securityHeaders(publicUrl));
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('permissions-policy', PERMISSIONS_POLICY);
  });
  await guardOrigins(server, publicUrl);
  await serveOpenApi(server);

  const { log } = server;
  const services = { db, mailer, clock, log, auth: createAuth(options, log) };
  await serveLiveUpdates(server, services, options.databaseUrl);
  addRoutes(server, services, accountHandlers(services));
  addRoutes(server, services, forumHandlers(services, options.contactEmail));
  await server.register((signIn, _options, done) => {
    signIn.addHook('preHandler', limitSignInsByIp(services, options.signInsPerIp));
    addRoutes(signIn, services, signInHandlers(services));
    done();
  });
  await server.register(weatherPlugin, { db, source: options.weatherSource, clock });
  repeat(server, 'clean up', CLEAN_UP_MS, () => deleteExpired(db, new Date(clock.now())));

  server.get('/api/health', { logLevel: 'warn' }, async () => {
    await sql`select 1`.execute(db).catch(() => {
      throw new Refusal('unreachable', { message: 'The database cannot be reached.' });
    });
    return { status: 'ok' };
  });

  if (webRoot) await serveWebApp(server, webRoot);
  server.setNotFoundHandler((request, reply) => {
    if (webRoot && isScreenLink(request)) return reply.sendFile('index.html');
    return sendProblem(new Refusal('not-found'), request, reply);
  });
  return server;
}
