import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

const HASHED_FOLDERS = /^(_expo[\\/]static|assets)[\\/]/;
const NOT_A_SCREEN = /^\/(api|_expo|assets)(\/|\?|$)|^\/[^/?]+\.\w+(\?|$)/;

/** Serves the exported web app. Files with a hash in their name are cached for good. */
export async function serveWebApp(server: FastifyInstance, root: string): Promise<void> {
  await server.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, file) {
      const isHashed = HASHED_FOLDERS.test(path.relative(root, file));
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
}

/** Whether the address can be a link to a screen, which the app's own router resolves. */
export function isScreenLink({ method, url }: FastifyRequest): boolean {
  return (method === 'GET' || method === 'HEAD') && !NOT_A_SCREEN.test(url);
}
