import type { FastifyInstance } from 'fastify';

/**
 * Runs a job at intervals until the server closes, logging its failures. Returns a function that
 * runs it now.
 */
export function repeat(
  server: FastifyInstance,
  purpose: string,
  intervalMs: number,
  job: () => void | Promise<void>,
): () => void {
  const run = (): void => {
    Promise.resolve()
      .then(job)
      .catch((err: unknown) => server.log.error({ err }, `Could not ${purpose}`));
  };
  const timer = setInterval(run, intervalMs).unref();
  server.addHook('preClose', (done) => {
    clearInterval(timer);
    done();
  });
  return run;
}
