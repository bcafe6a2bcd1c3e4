import { Refusal } from '@checkride/core/contract';
import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

/**
 * Lets only our own web app use the API from a browser. CORS alone would not cover WebSockets.
 * Phones send no Origin, or the server's own.
 */
export async function guardOrigins(server: FastifyInstance, publicUrl: string): Promise<void> {
  const webApp = new URL(publicUrl).origin;
  await server.register(cors, {
    origin: [webApp],
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
    maxAge: 7200,
  });
  server.addHook('preParsing', ({ url, host, headers: { origin } }, _reply, _payload, done) => {
    const isOurs = origin === undefined || origin === webApp || URL.parse(origin)?.host === host;
    done(isOurs || !url.startsWith('/api/') ? null : new Refusal('forbidden'));
  });
}
