import type { FastifyInstance } from 'fastify';

const GRACE_MS = 8000;

/** Lets requests in flight finish when the server closes, but waits for no idle connection. */
export function drainOnClose(server: FastifyInstance): void {
  let inFlight = 0;
  server.server.on('request', (_request, response) => {
    inFlight++;
    response.once('close', () => inFlight--);
  });
  server.addHook('preClose', (done) => {
    const deadline = performance.now() + GRACE_MS;
    const timer = setInterval(() => {
      if (inFlight === 0 || performance.now() > deadline) server.server.closeAllConnections();
    }, 20).unref();
    server.server.once('close', () => clearInterval(timer));
    done();
  });
}
