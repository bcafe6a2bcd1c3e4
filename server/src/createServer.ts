import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { sql } from 'kysely';

import type { Clock } from './Clock.ts';
import type { Database } from './db/Database.ts';
import { PERMISSIONS_POLICY, securityHeaders } from './http/securityHeaders.ts';
import { isScreenLink, serveWebApp } from './http/serveWebApp.ts';
import type { Mailer } from './mail/Mailer.ts';

export interface ServerOptions {
  db: Database;
  mailer: Mailer;
  clock: Clock;
  publicUrl: string;
  /** The folder of the exported web app. Without it only the API is served. */
  webRoot?: string;
}

export async function createServer(options: ServerOptions): Promise<FastifyInstance> {
  const { db, publicUrl, webRoot } = options;
  const server = Fastify({ forceCloseConnections: true });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  await server.register(helmet, securityHeaders(publicUrl));
  await server.register(cors, { origin: new URL(publicUrl).origin });
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('permissions-policy', PERMISSIONS_POLICY);
  });
  server.get('/api/health', async () => {
    await sql`select 1`.execute(db);
    return { status: 'ok' };
  });
  if (webRoot) await serveWebApp(server, webRoot);
  server.setNotFoundHandler((request, reply) =>
    webRoot && isScreenLink(request)
      ? reply.sendFile('index.html')
      : reply.code(404).send({ code: 'not-found' }),
  );
  return server;
}
