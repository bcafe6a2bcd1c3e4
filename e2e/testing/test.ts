import { test as base, expect } from '@playwright/test';

import { startTestServer } from '../../dev/startTestServer.ts';

/** Each worker runs the real server on its own database, serving the production web build. */
export const test = base.extend({
  serverOptions: [{}, { scope: 'worker', option: true }],
  server: [
    async ({ serverOptions }, provide) => {
      const server = await startTestServer({ webRoot: 'app/dist', ...serverOptions });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  context: async ({ context }, provide) => {
    const uncaught = [];
    context.on('weberror', (event) => uncaught.push(event.error()));
    await provide(context);
    expect(uncaught).toEqual([]);
  },
});

export { expect };

/** Cuts the network once the visit has stored the app, as airplane mode would. */
export async function goOffline(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, {
    timeout: 60_000,
  });
  await page.context().setOffline(true);
}
